import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Chromium gives each install a random origin and ties it to the server's port, so a profile remembers both. */
export interface InstalledApp {
    origin: string;
    port: number;
}

const notePath = (profileDir: string) => join(profileDir, 'installed-app.json');

export const recallApp = (profileDir: string): InstalledApp | null =>
    existsSync(notePath(profileDir)) ? JSON.parse(readFileSync(notePath(profileDir), 'utf8')) : null;

export const rememberApp = (profileDir: string, app: InstalledApp): void =>
    writeFileSync(notePath(profileDir), JSON.stringify(app));

/** The origin appears in the profile's database of web apps once the install is done. Throws until then. */
export const readOrigin = (profileDir: string): string => {
    const folder = join(profileDir, 'Default', 'Sync Data', 'LevelDB');
    const logs = readdirSync(folder).filter(name => name.endsWith('.log'));
    const origin = logs
        .map(name => readFileSync(join(folder, name), 'latin1'))
        .join()
        .match(/isolated-app:\/\/[a-z2-7]{56}/g)
        ?.pop();
    if (!origin) {
        throw new Error('Chromium did not install the preview. It needs isolated web apps and Controlled Frame.');
    }
    return origin;
};
