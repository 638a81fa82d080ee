import { createInstance, type i18n } from 'i18next';
import { type Language, LANGUAGES } from '../constants/languages';
import { STRINGS } from '../constants/strings';

/** Older Android versions still use these codes. */
const RENAMED: Record<string, string> = { in: 'id', iw: 'he' };

const supported = (tag: string): Language | undefined => {
    const code = tag.toLowerCase().split(/[-_]/)[0];
    return LANGUAGES.find(language => language === (RENAMED[code] ?? code));
};

/** The user's choice, else the first system language that we have, else English. */
export const pickLanguage = (choice: string, systemTags: string[]): Language =>
    [choice, ...systemTags].map(supported).find(Boolean) ?? 'en';

export const createTranslator = (): i18n => {
    const translator = createInstance();
    // Strings go into Text components, never markup. Values are not searched for further placeholders.
    void translator.init({
        resources: {},
        fallbackLng: false,
        initAsync: false,
        interpolation: { escapeValue: false },
    });
    return translator;
};

export const switchLanguage = (translator: i18n, language: Language): void => {
    if (translator.language !== language) {
        translator.addResourceBundle(language, 'translation', STRINGS[language]());
        void translator.changeLanguage(language);
    }
};
