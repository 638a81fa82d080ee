/** Each language under its own name. */
export const LANGUAGE_NAMES = {
    en: 'English',
    es: 'Español',
    pt: 'Português',
    fr: 'Français',
    de: 'Deutsch',
    it: 'Italiano',
    ru: 'Русский',
    tr: 'Türkçe',
    id: 'Bahasa Indonesia',
    hi: 'हिन्दी',
    ja: '日本語',
    zh: '简体中文',
    ar: 'العربية',
    he: 'עברית',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];
export const RIGHT_TO_LEFT: readonly string[] = ['ar', 'he'];
