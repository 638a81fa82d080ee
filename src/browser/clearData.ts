import type { SavedData } from '../utils/storage';
import type { Browser } from './browser';

export const DATA_KINDS = ['history', 'siteData', 'cache', 'tabs', 'bookmarks'] as const;
export type DataKind = (typeof DATA_KINDS)[number];

interface ClearParts {
    browser: Browser;
    saved: SavedData;
    engine: { clearSiteData(): Promise<void>; clearCache(): Promise<void> };
}

/** Clears each chosen kind even if another fails. True when all of them went. */
export const clearData = async (kinds: DataKind[], { browser, saved, engine }: ClearParts): Promise<boolean> => {
    if (kinds.includes('siteData')) {
        await browser.closePagesToClear();
    }
    const steps: Record<DataKind, () => Promise<void>> = {
        history: () => saved.history.clear(),
        siteData: () => engine.clearSiteData(),
        cache: () => engine.clearCache(),
        tabs: () => browser.closeWhere(() => true).then(() => saved.tabs.clear()),
        bookmarks: () => saved.bookmarks.clear(),
    };
    const results = await Promise.all(
        kinds.map(kind =>
            steps[kind]().then(
                () => true,
                () => false,
            ),
        ),
    );
    return results.every(Boolean);
};
