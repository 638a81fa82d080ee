import { MAX_LIVE_PAGES, MAX_TABS, MAX_URL_LENGTH } from '../constants/limits';
import type { Tab } from '../types/data';
import { newId, nowIso } from '../utils/text';
import { isWebUrl, originOf } from '../utils/url';

export const newTab = (incognito: boolean): Tab => ({
    id: newId(),
    url: '',
    title: '',
    faviconUri: null,
    incognito,
    position: 0,
    lastActiveAt: nowIso(),
    scrollY: 0,
});

export const mostRecent = (tabs: Tab[]): Tab | undefined =>
    tabs.reduce<Tab | undefined>((best, tab) => (best && best.lastActiveAt > tab.lastActiveAt ? best : tab), undefined);

export interface LivePage {
    id: string;
    hasView: boolean;
    hasTypedText: boolean;
}

/** Which background pages to give up, least recently used first. Those with typed text go last. */
export const pagesToEvict = (leastRecentFirst: LivePage[]): string[] => {
    const views = leastRecentFirst.filter(page => page.hasView);
    const inOrder = [...views.filter(page => !page.hasTypedText), ...views.filter(page => page.hasTypedText)];
    // One place is the active tab's.
    const surplus = inOrder.slice(0, Math.max(0, views.length - (MAX_LIVE_PAGES - 1)));
    return [...leastRecentFirst.filter(page => !page.hasView), ...surplus].map(page => page.id);
};

/** An address that can't be stored comes back as its site's front page. */
const storableUrl = (url: string): string =>
    [url, originOf(url)].find(candidate => isWebUrl(candidate) && candidate.length <= MAX_URL_LENGTH) ?? '';

export const toStored = (normalTabs: Tab[]): Tab[] =>
    normalTabs.map((tab, position) => ({ ...tab, position, url: storableUrl(tab.url) }));

export const fromStored = (stored: Tab[]): Tab[] =>
    [...stored].sort((a, b) => a.position - b.position).slice(0, MAX_TABS);
