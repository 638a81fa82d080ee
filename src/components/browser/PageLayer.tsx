import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';
import type { Page } from '../../browser/page';
import { useSetting } from '../../hooks/useSetting';
import { useStore } from '../../hooks/useStore';
import { useTextScale } from '../../hooks/useTab';
import PageView from '../../native/PageView';
import PullControl from '../../native/PullControl';
import { Cover, filling } from '../layout';
import Message from '../Message';
import ProblemMessage from './ProblemMessage';

interface PageLayerProps {
    page: Page;
    shown: boolean;
    immersive: boolean;
}

/** One live tab: its web view, and whatever stands in the page's place. Hidden by opacity, which keeps the view. */
const PageLayer = ({ page, shown, immersive }: PageLayerProps) => {
    const { t } = useTranslation();
    const [pullAllowed] = useSetting('pullToRefresh');
    const textScale = useTextScale(page);
    const viewKey = useStore(page.state, state => state.viewKey);
    const painted = useStore(page.state, state => state.painted);
    const problem = useStore(page.state, state => state.problem);
    const refreshing = useStore(page.state, state => state.refreshing);
    const fullscreen = useStore(page.state, state => state.fullscreen);
    const pull = { enabled: pullAllowed && !immersive && !fullscreen, onRefresh: page.refresh };

    return (
        <Layer collapsable={false} $shown={shown} pointerEvents={shown ? 'auto' : 'none'} aria-hidden={!shown}>
            {viewKey !== 0 && (
                <View key={viewKey} collapsable={false} style={styles.fill} aria-hidden={problem !== null}>
                    <PullControl {...pull} refreshing={refreshing && !problem} style={styles.fill}>
                        <PageView
                            profile={page.owner.profile}
                            textScale={textScale}
                            onReady={page.attach}
                            onEvent={page.receive}
                        />
                    </PullControl>
                </View>
            )}
            {shown && (problem || !painted) && (
                <Cover>
                    <ScrollView
                        contentContainerStyle={styles.grow}
                        refreshControl={problem ? <PullControl {...pull} refreshing={refreshing} /> : undefined}>
                        {problem && <ProblemMessage page={page} problem={problem} />}
                        {!problem && viewKey === 0 && (
                            <Message
                                icon={page.incognito ? 'incognito' : 'sun'}
                                ink="accent"
                                title={t(page.incognito ? 'tabs.incognito' : 'browser.welcomeTitle')}
                                text={t(page.incognito ? 'browser.incognitoText' : 'browser.welcomeText')}
                            />
                        )}
                    </ScrollView>
                </Cover>
            )}
        </Layer>
    );
};

const Layer = styled(View)<{ $shown: boolean }>`
    ${filling}
    opacity: ${({ $shown }) => ($shown ? 1 : 0)};
`;

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });

export default memo(PageLayer);
