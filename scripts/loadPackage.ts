import { createRequire } from 'node:module';
import { join } from 'node:path';

/**
 * Loads a package through Node itself. When this code is loaded by tsx's `require`, an import would get a namespace
 * added to every path that the package resolves, and a package that finds its own binary that way would lose it.
 */
export const loadPackage = createRequire(join(__dirname, '../package.json'));
