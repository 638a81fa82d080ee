const KOTLIN_TYPES: Record<string, string> = { void: 'Unit', boolean: 'Boolean', double: 'Double' };

const captures = (source: string, pattern: RegExp): string[][] =>
    [...source.matchAll(pattern)].map(match => match.slice(1));

const listed = (parameters: string): string[] =>
    parameters
        .split(',')
        .map(parameter => parameter.trim())
        .filter(Boolean);

const signature = (name: string, parameters: string[], result: string): string =>
    `${name}(${parameters.join(', ')}): ${result}`;

/** Turns `double`, `String url` or `@Nullable String url` into a Kotlin type. */
const toKotlin = (declaration: string): string => {
    const [type] = declaration.replace(/@\w+\s+/g, '').split(/\s+/);
    return (KOTLIN_TYPES[type] ?? type) + (declaration.includes('@Nullable') ? '?' : '');
};

const abstractMethods = (java: string): string[] =>
    captures(java, /public abstract ([@\w ]+) (\w+)\(([^)]*)\);/g).map(([result, name, parameters]) =>
        signature(name, listed(parameters).map(toKotlin), toKotlin(result)),
    );

/** An expression body with no declared type could return anything, so it matches nothing. */
const overrides = (kotlin: string): string[] =>
    captures(kotlin, /override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?\s*(=?)/g).map(([name, parameters, result, body]) =>
        signature(
            name,
            listed(parameters).map(parameter => parameter.split(':')[1].trim()),
            result ?? (body ? 'inferred' : 'Unit'),
        ),
    );

const emitters = (source: string): Set<string> => new Set(source.match(/\bemitOn\w+/g));

export const withoutComments = (source: string): string => source.replace(/\/\*[\s\S]*?\*\/|(?<!:)\/\/.*/g, '');

/** What keeps the Kotlin sources from implementing and registering one generated Java spec. */
export const specProblems = (java: string, kotlinSources: string[]): string[] => {
    const [[specPackage]] = captures(java, /^package ([\w.]+);/gm);
    const [[spec]] = captures(java, /public abstract class (\w+)/g);
    const sources = kotlinSources.map(withoutComments);
    const declaration = new RegExp(`class (\\w+)\\([^)]*\\)\\s*:\\s*${spec}\\(`);
    const source = sources.find(text => declaration.test(text));
    const name = source?.match(declaration)?.[1];
    if (!source || !name) {
        return [`No Kotlin class extends ${spec}`];
    }

    const written = overrides(source);
    const [offered, used] = [emitters(java), emitters(source)];
    const imported = source.includes(`import ${specPackage}.${spec}\n`);
    const registered = sources.some(text => text.includes(`${spec}.NAME to ::${name},`));
    return [
        ...(imported ? [] : [`does not import ${specPackage}.${spec}`]),
        ...abstractMethods(java)
            .filter(method => !written.includes(method))
            .map(method => `does not override ${method}`),
        ...[...used].filter(emitter => !offered.has(emitter)).map(emitter => `calls ${emitter}, which does not exist`),
        ...[...offered].filter(emitter => !used.has(emitter)).map(emitter => `never calls ${emitter}`),
        ...(registered ? [] : ['is not registered']),
    ].map(problem => `${name} ${problem}`);
};
