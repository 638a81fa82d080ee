import { useTranslation } from 'react-i18next';
import { Scroll } from '../components/layout';
import OptionRow from '../components/OptionRow';
import Section from '../components/Section';
import TitledScreen from '../components/TitledScreen';
import { LANGUAGE_NAMES } from '../constants/languages';
import { useSetting } from '../hooks/useSetting';

const LanguageScreen = () => {
    const { t } = useTranslation();
    const [language, setLanguage] = useSetting('language');

    return (
        <TitledScreen title={t('settings.language')}>
            <Scroll role="radiogroup">
                <Section>
                    {Object.entries({ system: t('settings.systemLanguage'), ...LANGUAGE_NAMES }).map(([code, name]) => (
                        <OptionRow
                            key={code}
                            testID={`language-${code}`}
                            label={name}
                            checked={code === language}
                            onPress={() => setLanguage(code)}
                        />
                    ))}
                </Section>
            </Scroll>
        </TitledScreen>
    );
};

export default LanguageScreen;
