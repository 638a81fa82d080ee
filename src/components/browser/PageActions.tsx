import { useTranslation } from 'react-i18next';
import type { Page } from '../../browser/page';
import { TEXT_SCALE } from '../../constants/limits';
import { useServices } from '../../context/ServicesContext';
import { useLeave } from '../../hooks/useLeave';
import { useSetting } from '../../hooks/useSetting';
import { useStore } from '../../hooks/useStore';
import { useTabText, useTextScale } from '../../hooks/useTab';
import { copyLink, shareLink } from '../../native/share';
import { forgetUrl, saveBookmark } from '../../utils/bookmarks';
import { isWebUrl } from '../../utils/url';
import Row from '../Row';
import StepperRow from '../StepperRow';

interface PageActionsProps {
    page: Page;
}

/** The menu's entries that act on the open page. */
const PageActions = ({ page }: PageActionsProps) => {
    const { t } = useTranslation();
    const { saved, prompts, site } = useServices();
    const { toBrowser, replaceWith } = useLeave();
    const url = useTabText(page, 'url');
    const title = useTabText(page, 'title');
    const bookmarked = useStore(saved.bookmarks, list => list.some(bookmark => bookmark.url === url));
    const noPage = useStore(page.state, state => !state.painted || state.problem !== null);
    const noLink = !isWebUrl(url);
    const textScale = useTextScale(page);
    const [defaultScale, setDefaultScale] = useSetting('textScale');

    const toggleBookmark = () => {
        if (bookmarked) {
            forgetUrl(saved.bookmarks, url);
            prompts.tell('bookmarkRemoved');
        } else {
            prompts.tell(saveBookmark(saved.bookmarks, { url, title }) ?? 'bookmarked');
        }
    };
    const copy = () => {
        copyLink(url);
        prompts.tell('linkCopied');
    };
    const share = () => shareLink(url, title).catch(() => prompts.tell('noApp'));
    const setSiteScale = (scale: number) => site.edit({ textScale: scale === defaultScale ? null : scale });

    return (
        <>
            <Row
                icon="bookmark"
                label={t(bookmarked ? 'menu.removeBookmark' : 'menu.bookmark')}
                disabled={noLink}
                onPress={() => toBrowser(toggleBookmark)}
            />
            <Row
                icon="search"
                label={t('menu.find')}
                disabled={noPage}
                onPress={() => toBrowser(page.content.openFind)}
            />
            <Row icon="reader" label={t('menu.reader')} disabled={noPage} onPress={() => replaceWith('Reader')} />
            <Row icon="share" label={t('menu.share')} disabled={noLink} onPress={() => toBrowser(share)} />
            <Row icon="copy" label={t('menu.copyLink')} disabled={noLink} onPress={() => toBrowser(copy)} />
            <StepperRow
                icon="textSize"
                label={t(noLink ? 'settings.defaultTextSize' : 'menu.textSize')}
                value={textScale}
                range={TEXT_SCALE}
                onChange={noLink ? setDefaultScale : setSiteScale}
            />
        </>
    );
};

export default PageActions;
