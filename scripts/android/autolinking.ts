import { existsSync } from 'node:fs';
import { inModules, packageJson, runTool } from './project';

interface Config {
    project: { android?: { packageName: string } };
    dependencies: Record<string, { platforms: { android?: { packageInstance?: string } | null } } | undefined>;
}

/** The dependencies that carry Android code of their own. */
export const nativeDependencies = (): string[] =>
    Object.keys(packageJson.dependencies).filter(
        name => name !== 'react-native' && existsSync(inModules(`${name}/android`)),
    );

export const checkAutolinking = (): string[] => {
    const config = JSON.parse(runTool('react-native/cli.js', ['config'])) as Config;
    const names = nativeDependencies();
    const missing = names.filter(name => !config.dependencies[name]?.platforms.android?.packageInstance);
    console.log(`Autolinked: ${names.length - missing.length} of ${names.length} native dependencies`);
    return [
        ...(config.project.android?.packageName ? [] : ['React Native finds no Android project']),
        ...missing.map(name => `${name} does not autolink`),
    ];
};
