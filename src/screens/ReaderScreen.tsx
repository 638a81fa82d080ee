import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import styled from 'styled-components/native';
import AwakeChip from '../components/keepAwake/AwakeChip';
import ExtendButton from '../components/keepAwake/ExtendButton';
import Message from '../components/Message';
import ArticleView from '../components/reader/ArticleView';
import TitledScreen from '../components/TitledScreen';
import { useActivePage, useTextScale } from '../hooks/useTab';
import type { Article } from '../types/pageMessages';

const ReaderScreen = () => {
    const { t } = useTranslation();
    const page = useActivePage();
    const textScale = useTextScale(page);
    const [article, setArticle] = useState<Article | null | 'loading'>('loading');

    useEffect(() => {
        void page?.content.readArticle().then(setArticle);
    }, [page]);

    return (
        <TitledScreen title={t('menu.reader')} actions={<AwakeChip testID="reader-chip" />}>
            {article === 'loading' && <Spinner aria-label={t('browser.loading')} />}
            {article === null && <Message icon="reader" title={t('reader.unavailable')} />}
            {article && article !== 'loading' && <ArticleView article={article} textScale={textScale} />}
            <ExtendButton />
        </TitledScreen>
    );
};

const Spinner = styled(ActivityIndicator).attrs(({ theme }) => ({ size: 'large', color: theme.colors.accent }))`
    flex: 1;
`;

export default ReaderScreen;
