import { type TouchEvent, useEffect, useEffectEvent, useRef, useState } from 'react';
import { ActivityIndicator, type RefreshControlProps, View } from 'react-native-web';
import { asked } from './phone';

/** A web view's drag, as nested scrolling would bring it: how far the finger is below where it landed. */
export type Drag = { phase: 'move' | 'release' | 'cancel'; distance: number };

const THRESHOLD = 128;
const DRAG_RATE = 0.5;
const SIZE = 40;

/** Stands in for Android's refresh control. It takes drags from a web view or a scroll view inside it. */
const RefreshControl = (props: RefreshControlProps) => {
    const { enabled = true, refreshing, onRefresh, colors, progressBackgroundColor, style, children } = props;
    const root = useRef<HTMLDivElement>(null);
    const ownTouch = useRef<{ from: number; to: number } | null>(null);
    const ticked = useRef(false);
    const [distance, setDistance] = useState(0);

    const follow = (drag: Drag) => {
        const live = enabled && !refreshing;
        const far = live && drag.distance > THRESHOLD;
        asked.haptics += Number(far && !ticked.current);
        ticked.current = drag.phase === 'move' && (far || ticked.current);
        setDistance(live && drag.phase === 'move' ? drag.distance : 0);
        if (far && drag.phase === 'release') {
            void onRefresh?.();
        }
    };
    const onDrag = useEffectEvent(follow);
    useEffect(
        () => root.current?.addEventListener('pagedrag', event => onDrag((event as CustomEvent<Drag>).detail)),
        [],
    );

    const onTouch = ({ type, touches, currentTarget }: TouchEvent) => {
        const y = touches[0]?.clientY;
        if (type === 'touchstart') {
            const atTop = !currentTarget.querySelector('.web-view') && currentTarget.firstElementChild?.scrollTop === 0;
            ownTouch.current = atTop && touches.length === 1 ? { from: y, to: y } : null;
        } else if (ownTouch.current) {
            ownTouch.current.to = y ?? ownTouch.current.to;
            follow({
                phase: type === 'touchend' ? 'release' : 'move',
                distance: ownTouch.current.to - ownTouch.current.from,
            });
        }
    };

    const offset = (refreshing ? THRESHOLD : Math.min(distance, THRESHOLD * 1.5)) * DRAG_RATE;
    const disc = { top: offset - SIZE, backgroundColor: String(progressBackgroundColor) };
    return (
        <View style={style}>
            <div
                ref={root}
                className="refresh-control"
                onTouchStart={onTouch}
                onTouchMove={onTouch}
                onTouchEnd={onTouch}>
                {children}
                {offset > 0 && (
                    <div
                        className="refresh-disc"
                        style={disc}
                        data-testid={refreshing ? 'refresh-spinner' : 'pull-indicator'}>
                        <ActivityIndicator color={colors?.[0]} animating={refreshing} hidesWhenStopped={false} />
                    </div>
                )}
            </div>
        </View>
    );
};

export default RefreshControl;
