// Whether the page would do something of its own with a downward drag.

/** Scroll offsets are fractional on a zoomed or dense screen. */
const AT_REST_PX = 1;
const ALLOWS_PAN_DOWN = /auto|manipulation|pan-y|pan-up/;
const SCROLLS = /auto|scroll|overlay/;
const CLIPS = /hidden|clip/;
/** Dragging these moves a thumb, a list or a plug-in's own view. */
const DRAGGED = 'input[type=range],select[multiple],object,embed';

const canScrollUp = (element: Element, style: CSSStyleDeclaration): boolean => {
    const { scrollTop } = element;
    if (scrollTop > 0) {
        return scrollTop >= AT_REST_PX;
    }
    // A reversed list, as in a chat, rests at 0 at its bottom and counts upward in negative numbers.
    const reversed =
        scrollTop < 0 || /flex (column-reverse|row.*wrap-reverse)/.test(`${style.display} ${style.flexFlow}`);
    return reversed && element.scrollHeight - element.clientHeight + scrollTop > AT_REST_PX;
};

const keepsOverscroll = (style: CSSStyleDeclaration): boolean => /none|contain/.test(style.overscrollBehaviorY);

const elementClaims = (element: Element): boolean => {
    const style = getComputedStyle(element);
    const scrolls = SCROLLS.test(style.overflowY);
    return (
        element.matches(DRAGGED) ||
        !ALLOWS_PAN_DOWN.test(style.touchAction) ||
        (scrolls && canScrollUp(element, style)) ||
        ((scrolls || style.overflowY === 'hidden') && keepsOverscroll(style))
    );
};

const viewportClaims = ({ document, scrollY }: Window): boolean => {
    const root = getComputedStyle(document.documentElement);
    const body = getComputedStyle(document.body ?? document.documentElement);
    // The viewport takes the root's overflow, or the body's when the root sets none.
    const { overflowY } = root.overflow === 'visible' ? body : root;
    return scrollY >= AT_REST_PX || CLIPS.test(overflowY) || keepsOverscroll(root) || keepsOverscroll(body);
};

/** Zoomed in past the page's own fit, where dragging looks around. */
const isZoomed = ({ visualViewport: view, innerWidth }: Window): boolean =>
    view !== null && (view.offsetTop >= AT_REST_PX || (view.scale > 1 && view.width < innerWidth * 0.95));

export const hasSelection = ({ document }: Window): boolean => {
    const field = document.activeElement as HTMLInputElement | null;
    return document.getSelection()?.type === 'Range' || field?.selectionStart !== field?.selectionEnd;
};

/** The element and all that it lies in, through slots and shadow trees. */
const pathOf = (element: Element | null | undefined): Element[] =>
    element
        ? [element, ...pathOf(element.assignedSlot ?? element.parentElement ?? (element.parentNode as ShadowRoot).host)]
        : [];

/** Judges the touched frame and each one around it. */
export const pageClaims = (frame: Window, path: EventTarget[]): boolean => {
    if (
        viewportClaims(frame) ||
        hasSelection(frame) ||
        path.some(target => 'matches' in target && elementClaims(target as Element))
    ) {
        return true;
    }
    if (frame === frame.top) {
        return frame.document.fullscreenElement !== null || isZoomed(frame);
    }
    return pageClaims(frame.parent, pathOf(frame.frameElement));
};
