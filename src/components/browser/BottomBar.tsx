import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';
import type { Page } from '../../browser/page';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { gap, radius } from '../../theme';
import IconButton, { Centered } from '../IconButton';
import Label from '../Label';
import { inLine } from '../layout';

interface BottomBarProps {
    page: Page;
}

const BottomBar = ({ page }: BottomBarProps) => {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const tabCount = useStore(useServices().browser.state, state => state.tabs.length);
    const canGoBack = useStore(page.state, state => state.canGoBack || state.problem !== null);
    const canGoForward = useStore(page.state, state => state.canGoForward);
    const loading = useStore(page.state, state => state.loading);
    const blank = useStore(page.state, state => !state.viewKey && !state.problem);

    return (
        <Bar>
            <IconButton icon="back" label={t('common.back')} testID="back" disabled={!canGoBack} onPress={page.back} />
            <IconButton
                icon="forward"
                label={t('browser.forward')}
                testID="forward"
                disabled={!canGoForward}
                onPress={page.forward}
            />
            <IconButton
                icon={loading ? 'close' : 'reload'}
                label={t(loading ? 'browser.stop' : 'browser.reload')}
                testID={loading ? 'stop' : 'reload'}
                disabled={blank}
                onPress={loading ? page.stop : page.refresh}
            />
            <Centered
                aria-label={t('browser.tabsOpen', { value: tabCount })}
                testID="tabs"
                onPress={() => navigate('Tabs')}>
                <Count>
                    <Label size="small" strong centered maxFontSizeMultiplier={1.3}>
                        {tabCount}
                    </Label>
                </Count>
            </Centered>
            <IconButton icon="menu" label={t('browser.menu')} testID="menu" onPress={() => navigate('Menu')} />
        </Bar>
    );
};

const Bar = styled(View)`
    ${inLine}
    justify-content: space-around;
    padding: ${gap.xs}px 0;
    border-top-width: 1px;
    border-color: ${({ theme }) => theme.colors.border};
`;

const Count = styled(View)`
    min-width: 23px;
    padding: 0 2px;
    border: 2px solid ${({ theme }) => theme.colors.text};
    border-radius: ${radius.small}px;
`;

export default BottomBar;
