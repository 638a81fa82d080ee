// What the tests and benchmarks need before their workers start side by side.
import { findChromium } from '../preview/chromium';
import { bundlePageScripts } from './bundlePageScripts';

try {
    bundlePageScripts();
    findChromium();
} catch (error) {
    console.error((error as Error).message);
    process.exit(1);
}
