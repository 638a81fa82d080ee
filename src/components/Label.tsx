import { Text, type TextProps } from 'react-native';
import styled from 'styled-components/native';
import { font, fontSize, type Ink } from '../theme';

export interface LabelProps extends TextProps {
    size?: keyof typeof fontSize;
    ink?: Ink;
    strong?: boolean;
    centered?: boolean;
}

/** All text in the interface. */
const Label = ({ size = 'body', ink = 'text', strong = false, centered = false, ...rest }: LabelProps) => (
    <Words $size={fontSize[size]} $ink={ink} $strong={strong} $centered={centered} {...rest} />
);

const Words = styled(Text)<{ $size: number; $ink: Ink; $strong: boolean; $centered: boolean }>`
    font-family: ${({ $strong }) => ($strong ? font.strong : font.regular)};
    font-size: ${({ $size }) => $size}px;
    line-height: ${({ $size }) => Math.round($size * 1.35)}px;
    color: ${({ theme, $ink }) => theme.colors[$ink]};
    text-align: ${({ $centered }) => ($centered ? 'center' : 'start')};
    flex-shrink: 1;
`;

export default Label;
