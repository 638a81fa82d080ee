import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { filesUnder, MAIN, OUTPUT, packageJson, read, runTool } from './project';
import { specProblems, withoutComments } from './specMatch';

/** Runs the two scripts that Gradle runs. `react-native codegen` would ignore `javaPackageName`. */
const generateSpecs = (): string[] => {
    const { name, jsSrcsDir, android } = packageJson.codegenConfig;
    const folder = join(OUTPUT, 'codegen');
    const schema = join(folder, 'schema.json');
    rmSync(folder, { recursive: true, force: true });
    mkdirSync(folder, { recursive: true });
    runTool('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js', [
        '--platform',
        'android',
        schema,
        jsSrcsDir,
    ]);
    runTool('react-native/scripts/generate-specs-cli.js', [
        '--platform=android',
        `--schemaPath=${schema}`,
        `--outputDir=${folder}`,
        `--libraryName=${name}`,
        `--javaPackageName=${android.javaPackageName}`,
    ]);
    return filesUnder(folder, 'Spec.java').map(read);
};

export const checkModules = (): string[] => {
    const specs = generateSpecs();
    const kotlin = filesUnder(MAIN, '.kt').map(read);
    const packageAdded = kotlin.some(source => withoutComments(source).includes('add(BrowserPackage())'));
    console.log(`Generated specs compared with the Kotlin: ${specs.length}`);
    return [
        ...(specs.length > 0 ? [] : ['Codegen made no spec']),
        ...(packageAdded ? [] : ['The application does not add BrowserPackage']),
        ...specs.flatMap(spec => specProblems(spec, kotlin)),
    ];
};
