import type { Strings } from '../../types/strings';
import type { Language } from '../languages';

/** Functions, so that only the language in use is ever evaluated. */
export const STRINGS: Record<Language, () => Strings> = {
    en: () => require('./en.json'),
    es: () => require('./es.json'),
    pt: () => require('./pt.json'),
    fr: () => require('./fr.json'),
    de: () => require('./de.json'),
    it: () => require('./it.json'),
    ru: () => require('./ru.json'),
    tr: () => require('./tr.json'),
    id: () => require('./id.json'),
    hi: () => require('./hi.json'),
    ja: () => require('./ja.json'),
    zh: () => require('./zh.json'),
    ar: () => require('./ar.json'),
    he: () => require('./he.json'),
};
