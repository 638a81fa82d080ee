import { MAX_HISTORY } from '../constants/limits';
import type { HistoryEntry } from '../types/data';
import { newId } from './text';

// History is kept newest first, with one entry for each address.

export const withVisit = (history: HistoryEntry[], url: string, title: string, at: string): HistoryEntry[] => {
    const known = history.find(entry => entry.url === url);
    const others = known ? history.filter(entry => entry !== known) : history.slice(0, MAX_HISTORY - 1);
    const visit: HistoryEntry = {
        id: known?.id ?? newId(),
        url,
        title: title || (known?.title ?? ''),
        visitCount: (known?.visitCount ?? 0) + 1,
        lastVisitedAt: at,
    };
    return [visit].concat(others);
};

/** Never adds an entry, so a late title can't bring a deleted one back. */
export const withTitle = (history: HistoryEntry[], url: string, title: string): HistoryEntry[] => {
    const known = history.find(entry => entry.url === url);
    return !known || known.title === title
        ? history
        : history.map(entry => (entry === known ? { ...entry, title } : entry));
};

export interface HistoryDay {
    /** Local midnight, in milliseconds. */
    start: number;
    data: HistoryEntry[];
}

export const startOfDay = (time: number): number => new Date(time).setHours(0, 0, 0, 0);

export const groupByDay = (history: HistoryEntry[]): HistoryDay[] => {
    const days = new Map<number, HistoryDay>();
    for (const entry of history) {
        const start = startOfDay(Date.parse(entry.lastVisitedAt));
        const day = days.get(start) ?? { start, data: [] };
        day.data.push(entry);
        days.set(start, day);
    }
    return [...days.values()].sort((a, b) => b.start - a.start);
};
