import styled from 'styled-components/native';
import type { IconName } from '../assets/icons';
import Glyph from './Glyph';
import Tappable, { type TappableProps } from './Tappable';

interface IconButtonProps extends TappableProps {
    icon: IconName;
    label: string;
}

const IconButton = ({ icon, label, ...rest }: IconButtonProps) => (
    <Centered aria-label={label} {...rest}>
        <Glyph name={icon} />
    </Centered>
);

export const Centered = styled(Tappable)`
    align-items: center;
    justify-content: center;
`;

export default IconButton;
