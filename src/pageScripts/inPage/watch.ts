import { tell } from './bridge';
import { isTopFrame, observe, perDocument } from './shared';

const SCROLL_SETTLE_MS = 300;
/** Ticking a box or moving a slider is quickly done again. */
const NOT_TYPED = 'select,input[type=checkbox],input[type=radio],input[type=range],input[type=color]';

const textOf = (field: HTMLElement): string | null =>
    field.isContentEditable ? field.textContent : (field as HTMLInputElement).value;

/**
 * Says whether this frame holds text that the user typed. The text itself never leaves the page. Only the user's own
 * deleting takes that back: a page that empties a field may have moved the text elsewhere, as editors do.
 */
const watchTyping = (): void => {
    const frame = Math.random().toString(36).slice(2);
    const edited = new Set<HTMLElement>();
    let told = false;

    const note = (event: Event) => {
        const field = event.composedPath()[0];
        if (!event.isTrusted || !(field instanceof HTMLElement) || field.matches(NOT_TYPED)) {
            return;
        }
        if (!/^delete|Undo/.test((event as InputEvent).inputType) || textOf(field)) {
            edited.add(field);
        } else {
            edited.delete(field);
        }
        if (told !== edited.size > 0) {
            told = !told;
            tell({ type: 'typed', frame, typed: told });
        }
    };
    // Rich editors cancel `beforeinput` and change the text themselves, so no `input` follows.
    observe('beforeinput', note);
    observe('input', note);
    // A page that comes back from the back-forward cache still holds its text.
    observe('pageshow', () => told && tell({ type: 'typed', frame, typed: true }));
};

const watchScrolling = (): void => {
    let timer: number;
    observe('scroll', event => {
        if (event.target === document) {
            clearTimeout(timer);
            timer = setTimeout(() => tell({ type: 'scroll', y: Math.max(0, Math.round(scrollY)) }), SCROLL_SETTLE_MS);
        }
    });
};

export default (): void => {
    perDocument('watch', () => {
        watchTyping();
        if (isTopFrame()) {
            watchScrolling();
        }
        return true;
    });
};
