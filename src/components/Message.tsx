import type { ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import type { IconName } from '../assets/icons';
import { gap, type Ink } from '../theme';
import Glyph from './Glyph';
import Label from './Label';

interface MessageProps {
    icon: IconName;
    ink?: Ink;
    title: string;
    text?: string;
    /** What the user can do next. */
    children?: ReactNode;
}

/** An empty or error state, in the middle of its parent. */
const Message = ({ icon, ink = 'muted', title, text, children }: MessageProps) => (
    <Body>
        <Glyph name={icon} size={44} ink={ink} />
        <Label role="heading" size="large" strong centered>
            {title}
        </Label>
        {text && (
            <Label ink="muted" centered>
                {text}
            </Label>
        )}
        {children && <Actions>{children}</Actions>}
    </Body>
);

const Body = styled(View)`
    flex-grow: 1;
    width: 100%;
    max-width: 420px;
    align-self: center;
    align-items: center;
    justify-content: center;
    gap: ${gap.md}px;
    padding: ${gap.xl}px;
`;

const Actions = styled(View)`
    align-self: stretch;
    gap: ${gap.md}px;
    margin-top: ${gap.sm}px;
`;

export default Message;
