import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Page } from '../../browser/page';
import { useServices } from '../../context/ServicesContext';
import { useSetting } from '../../hooks/useSetting';
import { useStore } from '../../hooks/useStore';
import { useTabText } from '../../hooks/useTab';
import { searchUrl } from '../../utils/address';
import type { Readable } from '../../utils/store';
import { createSuggester } from '../../utils/suggestions';
import { tidyTitle } from '../../utils/text';
import { displayUrl } from '../../utils/url';
import { Cover, Scroll } from '../layout';
import Row from '../Row';

interface SuggestionsProps {
    page: Page;
    draft: Readable<string | null>;
    onPick: (url: string) => void;
}

/** Built on the phone from the user's own history and bookmarks. Nothing typed is sent before they choose. */
const Suggestions = ({ page, draft, onPick }: SuggestionsProps) => {
    const { t } = useTranslation();
    const { saved } = useServices();
    const [template] = useSetting('searchTemplate');
    const history = useStore(saved.history);
    const bookmarks = useStore(saved.bookmarks);
    const suggest = useMemo(() => createSuggester(history, bookmarks), [history, bookmarks]);
    const currentUrl = useTabText(page, 'url');
    const text = useStore(draft, typed => (typed === null || typed === currentUrl ? '' : typed.trim()));

    return (
        <Cover testID="suggestions">
            <Scroll>
                {text !== '' && (
                    <Row
                        icon="search"
                        label={t('browser.searchFor', { text: tidyTitle(text) })}
                        oneLine
                        onPress={() => onPick(searchUrl(text, template))}
                    />
                )}
                {suggest(text).map(({ url, title, bookmarked }, place) => (
                    <Row
                        // By place, so that a keystroke changes the rows' text and builds no new rows.
                        key={place}
                        role="link"
                        testID="suggestion"
                        icon={bookmarked ? 'bookmark' : 'history'}
                        label={title || displayUrl(url)}
                        hint={displayUrl(url)}
                        oneLine
                        onPress={() => onPick(url)}
                    />
                ))}
            </Scroll>
        </Cover>
    );
};

export default Suggestions;
