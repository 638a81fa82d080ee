import { MAX_SUGGESTIONS, MINUTE } from '../constants/limits';
import type { Bookmark, HistoryEntry } from '../types/data';
import { fold } from './fold';
import { shortUrl } from './url';

interface Link {
    url: string;
    title: string;
}

export interface Suggestion extends Link {
    bookmarked: boolean;
}

/** A visit counts half as much after a week. */
const HALF_LIFE_MS = 7 * 24 * 60 * MINUTE;
/** A bookmark counts as this many visits. */
const BOOKMARK_VISITS = 4;

const plainUrl = (url: string): string => shortUrl(url).replace(/^www\./i, '');

const readableUrl = (url: string): string => {
    try {
        return url.includes('%') ? decodeURIComponent(url) : url;
    } catch {
        return url;
    }
};

const searchTexts = new WeakMap<Link, string>();

const searchTextOf = (link: Link): string => {
    let text = searchTexts.get(link);
    if (text === undefined) {
        text = fold(`${link.title} ${readableUrl(plainUrl(link.url))}`);
        searchTexts.set(link, text);
    }
    return text;
};

/**
 * Finds the links whose title or address holds every word, in the list's order, ignoring case and accents. The texts
 * are joined so that one native `indexOf` skips what doesn't match: the phone's JavaScript has no JIT.
 */
export const createMatcher = <T extends Link>(links: T[], textOf: (link: T) => string = searchTextOf) => {
    const texts = links.map(textOf);
    const joined = texts.join('\n');
    let length = 0;
    const ends = texts.map(text => (length += text.length + 1));

    const indexAt = (offset: number, low: number): number => {
        let high = ends.length - 1;
        while (low < high) {
            const middle = Math.floor((low + high) / 2);
            if (ends[middle] > offset) {
                high = middle;
            } else {
                low = middle + 1;
            }
        }
        return low;
    };

    return (query: string, limit = Infinity): T[] => {
        const words = fold(readableUrl(plainUrl(query.trim())))
            .split(/\s+/)
            .filter(Boolean);
        const found: T[] = [];
        let index = 0;
        while (index < links.length && found.length < limit) {
            const text = texts[index];
            const missing = words.find(word => !text.includes(word));
            if (missing === undefined) {
                found.push(links[index++]);
            } else {
                // Nothing before the next place that has the missing word can match.
                const offset = joined.indexOf(missing, ends[index]);
                index = offset < 0 ? links.length : indexAt(offset, index + 1);
            }
        }
        return found;
    };
};

/** The logarithm of visits × decay. Every score decays alike, so the order does not depend on today's date. */
const scoreOf = (visits: number, time: string): number => Math.log2(visits) + Date.parse(time) / HALF_LIFE_MS;

/** Ranks once, so that each keystroke only has to find the first few matches. */
export const createSuggester = (history: HistoryEntry[], bookmarks: Bookmark[]) => {
    const unvisited = new Map(bookmarks.map(bookmark => [bookmark.url, bookmark]));
    const ranked = history.map(({ url, visitCount, lastVisitedAt }, index) => {
        const bookmark = unvisited.get(url);
        const visited = searchTextOf(history[index]);
        unvisited.delete(url);
        return {
            url,
            title: (bookmark ?? history[index]).title,
            bookmarked: bookmark !== undefined,
            text: bookmark ? `${searchTextOf(bookmark)} ${visited}` : visited,
            score: scoreOf(visitCount + (bookmark ? BOOKMARK_VISITS : 0), lastVisitedAt),
        };
    });
    unvisited.forEach(bookmark => {
        const { url, title, updatedAt } = bookmark;
        const score = scoreOf(BOOKMARK_VISITS, updatedAt);
        ranked.push({ url, title, bookmarked: true, text: searchTextOf(bookmark), score });
    });
    ranked.sort((a, b) => b.score - a.score);
    const match = createMatcher(ranked, link => link.text);
    return (query: string): Suggestion[] => match(query, MAX_SUGGESTIONS);
};
