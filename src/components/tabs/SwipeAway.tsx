import { type ReactNode, useState } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

const CLOSING_DISTANCE = 96;
const SLOP = 12;

interface SwipeAwayProps {
    onSwiped: () => void;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** Follows a sideways drag, and springs back unless it went far enough. Vertical drags are left to the list. */
const SwipeAway = ({ onSwiped, style, children }: SwipeAwayProps) => {
    const [offset] = useState(() => new Animated.Value(0));
    const pan = usePanGesture({
        activeOffsetX: [-SLOP, SLOP],
        failOffsetY: [-SLOP, SLOP],
        disableReanimated: true,
        onUpdate: ({ translationX }) => offset.setValue(translationX),
        onDeactivate: ({ translationX, canceled }) =>
            !canceled && Math.abs(translationX) > CLOSING_DISTANCE
                ? onSwiped()
                : Animated.spring(offset, { toValue: 0, useNativeDriver: true }).start(),
    });

    return (
        <GestureDetector gesture={pan} touchAction="pan-y">
            <Animated.View style={[style, { transform: [{ translateX: offset }] }]}>{children}</Animated.View>
        </GestureDetector>
    );
};

export default SwipeAway;
