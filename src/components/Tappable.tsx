import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TARGET } from '../theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and it shows that it was pressed. */
const Tappable = ({ style, ...rest }: TappableProps) => (
    <Pressable
        role="button"
        {...rest}
        style={({ pressed }) => [styles.target, style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
);

const styles = StyleSheet.create({
    target: { minWidth: TARGET, minHeight: TARGET },
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.4 },
});

export default Tappable;
