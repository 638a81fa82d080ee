import { View } from 'react-native';
import styled from 'styled-components/native';
import { radius } from '../theme';
import Glyph from './Glyph';
import Row, { type RowProps } from './Row';

interface OptionRowProps extends RowProps {
    checked: boolean;
    role?: 'radio' | 'checkbox';
}

const OptionRow = ({ checked, role = 'radio', ...rest }: OptionRowProps) => (
    <Row role={role} aria-checked={checked} {...rest}>
        <Mark $round={role === 'radio'} $checked={checked}>
            {checked && <Glyph name="check" size={16} ink="onFill" />}
        </Mark>
    </Row>
);

const Mark = styled(View)<{ $round: boolean; $checked: boolean }>`
    width: 22px;
    height: 22px;
    align-items: center;
    justify-content: center;
    border-radius: ${({ $round }) => ($round ? radius.round : radius.small)}px;
    border: 2px solid ${({ theme, $checked }) => ($checked ? theme.colors.accent : theme.colors.muted)};
    background-color: ${({ theme, $checked }) => ($checked ? theme.colors.accent : 'transparent')};
`;

export default OptionRow;
