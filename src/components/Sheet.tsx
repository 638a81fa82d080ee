import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { gap, radius } from '../theme';
import IconButton from './IconButton';
import Label from './Label';
import { Fill, filling, Hairline, Line, readableWidth, Scroll } from './layout';

interface SheetProps {
    title: string;
    children: ReactNode;
}

/** A panel at the bottom of a transparent screen. It stays in the activity's window, which so sees its touches. */
const Sheet = ({ title, children }: SheetProps) => {
    const { t } = useTranslation();
    const { goBack } = useNavigation();
    return (
        <Fill>
            <Scrim aria-hidden focusable={false} onPress={goBack} />
            <Frame edges={['top', 'left', 'right']} pointerEvents="box-none">
                <Panel role="dialog" aria-label={title}>
                    <Header>
                        <Fill>
                            <Label role="heading" size="title" strong>
                                {title}
                            </Label>
                        </Fill>
                        <IconButton icon="close" label={t('common.close')} testID="sheet-close" onPress={goBack} />
                    </Header>
                    <Hairline />
                    <Scroll>{children}</Scroll>
                    <SafeAreaView edges={['bottom']} />
                </Panel>
            </Frame>
        </Fill>
    );
};

export const Scrim = styled(Pressable)`
    ${filling}
    background-color: ${({ theme }) => theme.colors.scrim};
`;

const Frame = styled(SafeAreaView)`
    flex: 1;
    justify-content: flex-end;
    padding-top: ${gap.xl}px;
`;

const Panel = styled(View)`
    ${readableWidth}
    flex-shrink: 1;
    background-color: ${({ theme }) => theme.colors.background};
    border-top-left-radius: ${radius.large}px;
    border-top-right-radius: ${radius.large}px;
`;

const Header = styled(Line)`
    padding-vertical: 6px;
    padding-end: ${gap.xs}px;
    padding-start: ${gap.lg}px;
`;

export default Sheet;
