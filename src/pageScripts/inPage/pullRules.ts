// Whether the page would do something of its own with a downward drag that starts on `path`.

/** Scroll offsets are fractional on a zoomed or dense screen. */
const AT_REST_PX = 1;
const ALLOWS_PAN_DOWN = /auto|manipulation|pan-y|pan-up/;
const SCROLLS = /auto|scroll|overlay/;
const CLIPS = /hidden|clip/;
const FRAMES = 'iframe,frame,object,embed,fencedframe';
/** Dragging these moves a thumb or a list. */
const DRAGGED_CONTROLS = 'input[type=range],select[multiple]';

const canScrollUp = (element: Element, style: CSSStyleDeclaration): boolean => {
    const { scrollTop } = element;
    if (scrollTop > 0) {
        return scrollTop >= AT_REST_PX;
    }
    // A reversed list, as in a chat, rests at 0 at its bottom and counts upward in negative numbers.
    const reversed =
        scrollTop < 0 || (style.display.includes('flex') && /column-reverse|^row.*wrap-reverse/.test(style.flexFlow));
    return reversed && element.scrollHeight - element.clientHeight + scrollTop > AT_REST_PX;
};

const keepsOverscroll = (style: CSSStyleDeclaration): boolean => /none|contain/.test(style.overscrollBehaviorY);

const viewportClaims = (): boolean => {
    const root = getComputedStyle(document.documentElement);
    const body = getComputedStyle(document.body ?? document.documentElement);
    // The viewport takes the root's overflow, or the body's when the root sets none.
    const { overflowY } = root.overflow === 'visible' ? body : root;
    return CLIPS.test(overflowY) || keepsOverscroll(root) || keepsOverscroll(body);
};

const elementClaims = (element: Element): boolean => {
    const style = getComputedStyle(element);
    const scrolls = SCROLLS.test(style.overflowY);
    return (
        element.matches(`${FRAMES},${DRAGGED_CONTROLS}`) ||
        !ALLOWS_PAN_DOWN.test(style.touchAction) ||
        (scrolls && canScrollUp(element, style)) ||
        ((scrolls || style.overflowY === 'hidden') && keepsOverscroll(style))
    );
};

/** Zoomed in past the page's own fit, where dragging looks around. */
const isZoomed = (): boolean =>
    visualViewport !== null && visualViewport.scale > 1 && visualViewport.width < innerWidth * 0.95;

const isAtTop = (): boolean => scrollY < AT_REST_PX && (visualViewport?.offsetTop ?? 0) < AT_REST_PX;

export const hasSelection = (): boolean => {
    const field = document.activeElement as HTMLInputElement | null;
    return getSelection()?.type === 'Range' || field?.selectionStart !== field?.selectionEnd;
};

export const pageClaims = (path: EventTarget[]): boolean =>
    !isAtTop() ||
    document.fullscreenElement !== null ||
    isZoomed() ||
    hasSelection() ||
    viewportClaims() ||
    path.some(target => target instanceof Element && elementClaims(target));
