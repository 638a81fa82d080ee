import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LANGUAGES } from '../../src/constants/languages';
import { STRINGS } from '../../src/constants/strings';
import FIXTURE from '../fixtures/storage-v1.json';
import { App, appForFile } from '../support/app';
import { serverForFile } from '../support/server';

const app = appForFile();
const server = serverForFile({ '/find': '<title>Results</title>' });

async function saveAddress(text) {
    await app.id('address-field').fill(text);
    await app.press('Save');
}

test('a search template is checked, then used', async () => {
    await app.inSettings(async () => {
        await app.tap('engine-custom');
        await saveAddress(server.url('/find'));
        await app.sees('Put %s where the search words go');
        await saveAddress(server.url('/find?q=%s'));
        await app.page.getByRole('radio', { name: 'Custom', checked: true }).waitFor();
    });
    await app.enter('salt & $& pepper');
    await app.at(server.url('/find?q=salt%20%26%20%24%26%20pepper'));
});

test('the home page is checked, then opens at startup', async () => {
    await app.menu('Settings');
    await app.tap('startup-homeUrl');
    await saveAddress('file:///home');
    await app.page.getByRole('alert').waitFor();
    await saveAddress(server.url('/find'));
    await app.role('button', /Home page address/).waitFor();
    await app.restart();
    await app.at(server.url('/find'));
});

test('each of the 14 languages applies at once, to the tile too, and two of them mirror', async () => {
    await app.menu('Settings');
    await app.tap('language');
    const mirrored = [];
    for (const language of LANGUAGES) {
        await app.tap(`language-${language}`);
        await app.sees(STRINGS[language]().settings.systemLanguage);
        await app.phone({ tileLanguage: language });
        if ((await app.id('screen-back').boundingBox()).x > 200) {
            mirrored.push(language);
        }
    }
    expect([LANGUAGES.length, mirrored]).toEqual([14, ['ar', 'he']]);
});

test("a fresh install speaks the system's language", async () => {
    await app.install({}, { systemLanguage: 'fr-CA' });
    await app.shows('awake-chip', STRINGS.fr().awake.off);
});

test('data in format 1 opens in the app', async () => {
    await app.install(Object.fromEntries(Object.entries(FIXTURE).map(([key, { data }]) => [key, data])));
    await app.shows('tabs', '2');
    await app.menu(STRINGS.de().bookmarks.title);
    await app.sees('Rye — Roggenbrot 🍞');
});

test('with every stored value corrupt the app starts on its defaults', async () => {
    await app.install(Object.fromEntries(Object.keys(FIXTURE).map(key => [key, '{"version":1,"data":[{'])));
    await app.shows('awake-chip', 'Off');
    await app.menu('History');
    await app.sees('No history');
});

test('a preview with a profile folder keeps its data between launches', async () => {
    const profileDir = mkdtempSync(join(tmpdir(), 'keep-awake-test-'));
    const visit = async act => {
        const launched = await App.launch({ profileDir });
        await act(launched).finally(launched.close);
    };
    try {
        await visit(first => first.inSettings(() => first.tap('default-timer-30')));
        await visit(async second => {
            await second.inSheet('awake-switch');
            await second.shows('awake-chip', 'Reading 30 min');
        });
    } finally {
        rmSync(profileDir, { recursive: true, force: true });
    }
});
