import { useSyncExternalStore } from 'react';
import { ruleOfTab } from '../browser/activeSite';
import type { Page } from '../browser/page';
import { useServices } from '../context/ServicesContext';
import type { Tab } from '../types/data';
import { useSetting } from './useSetting';
import { useStore } from './useStore';

export const useActivePage = (): Page | null => useStore(useServices().browser.state, state => state.active);

export const useTabText = (page: Page | null, field: keyof Pick<Tab, 'url' | 'title'>): string =>
    useStore(useServices().browser.state, () => page?.owner.tab()?.[field] ?? '');

/** The site's own text size, else the default. */
export const useTextScale = (page: Page | null): number => {
    const { siteRules } = useServices();
    const [fallback] = useSetting('textScale');
    const tab = { url: useTabText(page, 'url'), incognito: page?.incognito ?? false };
    return useSyncExternalStore(siteRules.subscribe, () => ruleOfTab(siteRules, tab)?.textScale) ?? fallback;
};
