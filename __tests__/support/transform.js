const { transformSync } = require('esbuild');

// Unlike Babel, esbuild adds no helpers to a function, so tests can hand functions to a page.
module.exports = {
    process: (source, sourcefile) =>
        transformSync(source, {
            sourcefile,
            loader: sourcefile.endsWith('.ts') ? 'ts' : 'tsx',
            format: 'cjs',
            jsx: 'automatic',
            sourcemap: 'inline',
        }),
};
