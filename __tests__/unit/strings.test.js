import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES, RIGHT_TO_LEFT } from '../../src/constants/languages';

const RESOURCE_FOLDERS = { en: 'values', id: 'values-in', he: 'values-iw' };
const PLACEHOLDERS = /{{.*?}}|%s/g;
const LEFT_TO_RIGHT_TOKENS = /javascript:|file:|example\.com|%s|{{(?:host|url|time)}}/;
const ISOLATED = /[\u2066\u2068][^\u2066-\u2069]*\u2069/g;

const read = path => readFileSync(join(__dirname, '../..', path), 'utf8');

const flatten = (group, prefix = '') =>
    Object.entries(group).flatMap(([key, value]) =>
        typeof value === 'object' ? flatten(value, `${prefix}${key}.`) : [[prefix + key, value]],
    );

const readStrings = language => Object.fromEntries(flatten(JSON.parse(read(`src/constants/strings/${language}.json`))));

const keysWhere = (strings, holds) => Object.keys(strings).filter(key => holds(strings[key], key));

const placeholdersOf = strings =>
    Object.fromEntries(Object.entries(strings).map(([key, text]) => [key, (text.match(PLACEHOLDERS) ?? []).sort()]));

const unescapeResource = text =>
    text
        .replace(/&(lt|gt|amp);/g, (_, name) => ({ lt: '<', gt: '>', amp: '&' })[name])
        .replace(/\\(.)/g, (_, character) => ({ n: '\n', t: '\t' })[character] ?? character);

const readTile = language => {
    const xml = read(`android/app/src/main/res/${RESOURCE_FOLDERS[language] ?? `values-${language}`}/tile.xml`);
    const entries = [...xml.matchAll(/<string name="(\w+)">(.*?)<\/string>/g)];
    return Object.fromEntries(entries.map(([, name, text]) => [name, unescapeResource(text)]));
};

const english = readStrings('en');

describe.each(LANGUAGES)('the %s strings', language => {
    const strings = readStrings(language);

    test('are all text, and none is empty', () => {
        expect(keysWhere(strings, text => typeof text !== 'string' || text.trim() === '')).toEqual([]);
    });

    test('use Western digits', () => {
        expect(keysWhere(strings, text => /(?![0-9])\p{Nd}/u.test(text))).toEqual([]);
    });

    test('match the Quick Settings tile, which scripts/writeTileStrings.ts translates', () => {
        expect(readTile(language)).toEqual({
            tile_name: strings['awake.title'],
            tile_off: strings['awake.off'],
            tile_reading: strings['awake.reading'],
            tile_viewing: strings['awake.viewing'],
            tile_presentation: strings['awake.presentation'],
        });
    });
});

describe.each(LANGUAGES.filter(language => language !== 'en'))('the %s translation', language => {
    const strings = readStrings(language);

    test('has exactly the English keys', () => {
        expect(Object.keys(strings).sort()).toEqual(Object.keys(english).sort());
    });

    test('keeps every placeholder', () => {
        expect(placeholdersOf(strings)).toEqual(placeholdersOf(english));
    });

    // Some strings rightly stay the same, such as "Menu", "Cache" and "{{value}} min".
    test('leaves under a tenth of the strings in English', () => {
        const unchanged = keysWhere(strings, (text, key) => text === english[key]);
        expect(unchanged.length).toBeLessThan(Object.keys(english).length / 10);
    });

    test("keeps the app's name", () => {
        expect(strings['browser.welcomeTitle']).toBe(english['browser.welcomeTitle']);
    });
});

// Without an isolate, "%s" shows as "s%" and "file:" as ":file" in a right-to-left sentence.
test.each(RIGHT_TO_LEFT)('the %s translation isolates addresses, countdowns and the search placeholder', language => {
    expect(keysWhere(readStrings(language), text => LEFT_TO_RIGHT_TOKENS.test(text.replace(ISOLATED, '')))).toEqual([]);
});
