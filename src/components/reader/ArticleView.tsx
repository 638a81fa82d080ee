import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSetting } from '../../hooks/useSetting';
import { DARK, fontSize, LIGHT } from '../../theme';
import type { Article, ReaderBlock } from '../../types/pageMessages';
import ArticleBlock from './ArticleBlock';

interface ArticleViewProps {
    article: Article;
    textScale: number;
}

/** Dark when the interface is, or when pages are darkened. It runs in the article's own direction. */
const ArticleView = ({ article: { title, rtl, blocks }, textScale }: ArticleViewProps) => {
    const [darkInterface] = useSetting('darkInterface');
    const [darken] = useSetting('darken');
    const { colors } = darkInterface || darken ? DARK : LIGHT;
    const size = (fontSize.large * textScale) / 100;
    const data = useMemo<ReaderBlock[]>(() => [{ kind: 'heading', text: title }, ...blocks], [title, blocks]);
    const direction = rtl ? 'rtl' : 'ltr';

    return (
        <FlatList
            testID="article"
            data={data}
            initialNumToRender={24}
            renderItem={({ item }) => <ArticleBlock block={item} size={size} colors={colors} />}
            style={{ backgroundColor: colors.background, direction }}
            contentContainerStyle={styles.end}
        />
    );
};

// Room to scroll the last lines clear of the timer's button.
const styles = StyleSheet.create({ end: { paddingBottom: 112 } });

export default ArticleView;
