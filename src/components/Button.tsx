import styled from 'styled-components/native';
import { gap } from '../theme';
import Label from './Label';
import { bordered } from './layout';
import Tappable, { type TappableProps } from './Tappable';

type Fill = 'accent' | 'alert' | 'card';

interface ButtonProps extends TappableProps {
    label: string;
    fill?: Fill;
}

const Button = ({ label, fill = 'card', ...rest }: ButtonProps) => (
    <Body $fill={fill} {...rest}>
        <Label strong centered ink={fill === 'card' ? 'text' : 'onFill'}>
            {label}
        </Label>
    </Body>
);

const Body = styled(Tappable)<{ $fill: Fill }>`
    ${bordered}
    background-color: ${({ theme, $fill }) => theme.colors[$fill]};
    padding: ${gap.sm}px ${gap.lg}px;
    justify-content: center;
`;

export default Button;
