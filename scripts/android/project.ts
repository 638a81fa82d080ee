import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');
export const MAIN = join(ROOT, 'android/app/src/main');
export const OUTPUT = join(ROOT, '.cache/android');

interface PackageJson {
    dependencies: Record<string, string>;
    codegenConfig: { name: string; jsSrcsDir: string; android: { javaPackageName: string } };
}

export const read = (path: string): string => readFileSync(path, 'utf8');

export const packageJson = JSON.parse(read(join(ROOT, 'package.json'))) as PackageJson;

export const inModules = (path: string): string => join(ROOT, 'node_modules', path);

export const filesUnder = (folder: string, ending: string): string[] =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .filter(name => name.endsWith(ending))
        .map(name => join(folder, name));

/** Runs a script from node_modules and gives its output. Throws if it fails. */
export const runTool = (script: string, args: string[]): string =>
    execFileSync(process.execPath, [inModules(script), ...args], { cwd: ROOT, encoding: 'utf8' });
