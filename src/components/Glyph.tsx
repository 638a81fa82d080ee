import { Image } from 'react-native';
import { useTheme } from 'styled-components/native';
import { type IconName, ICONS } from '../assets/icons';
import { useDirection } from '../hooks/useDirection';
import type { Ink } from '../theme';

interface GlyphProps {
    name: IconName;
    size?: number;
    ink?: Ink;
}

const POINTS_ALONG_THE_TEXT: IconName[] = ['back', 'forward', 'more'];

/** A tinted line icon. It is decoration: the control around it carries the label. */
const Glyph = ({ name, size = 22, ink = 'text' }: GlyphProps) => {
    const { colors } = useTheme();
    const scaleX = useDirection() === 'rtl' && POINTS_ALONG_THE_TEXT.includes(name) ? -1 : 1;
    return (
        <Image
            source={ICONS[name]}
            tintColor={colors[ink]}
            fadeDuration={0}
            aria-hidden
            style={{ width: size, height: size, transform: [{ scaleX }] }}
        />
    );
};

export default Glyph;
