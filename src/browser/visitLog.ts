import { MAX_URL_LENGTH } from '../constants/limits';
import type { HistoryEntry } from '../types/data';
import { withTitle, withVisit } from '../utils/history';
import { nowIso } from '../utils/text';
import { isWebUrl } from '../utils/url';

export interface HistoryWriter {
    update(change: (history: HistoryEntry[]) => HistoryEntry[]): void;
}

/** A page that navigates by itself could otherwise push all of the user's history out. */
const VISITS_WITHOUT_THE_USER = 10;
/** A title that keeps changing is a ticker or a clock. */
const TITLES_PER_VISIT = 5;

/** Writes one page's visits to history. */
export class VisitLog {
    private url: string | null = null;
    private visitsLeft = VISITS_WITHOUT_THE_USER;
    private titlesLeft = 0;

    constructor(private readonly history: HistoryWriter | null) {}

    userActed(): void {
        this.visitsLeft = VISITS_WITHOUT_THE_USER;
    }

    /** The page left its address, so later titles are not that entry's. */
    leave(): void {
        this.url = null;
    }

    record(url: string, title: string): void {
        this.leave();
        if (this.visitsLeft > 0 && isWebUrl(url) && url.length <= MAX_URL_LENGTH) {
            const at = nowIso();
            this.visitsLeft -= 1;
            this.url = url;
            this.titlesLeft = TITLES_PER_VISIT;
            this.history?.update(entries => withVisit(entries, url, title, at));
        }
    }

    retitle(title: string): void {
        const { url } = this;
        if (url && title && this.titlesLeft > 0) {
            this.titlesLeft -= 1;
            this.history?.update(entries => withTitle(entries, url, title));
        }
    }
}
