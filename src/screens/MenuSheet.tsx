import { useTranslation } from 'react-i18next';
import PageActions from '../components/browser/PageActions';
import { Hairline } from '../components/layout';
import Row from '../components/Row';
import SettingSwitch from '../components/SettingSwitch';
import Sheet from '../components/Sheet';
import { useServices } from '../context/ServicesContext';
import { useLeave } from '../hooks/useLeave';
import { useStore } from '../hooks/useStore';
import { useActivePage } from '../hooks/useTab';

const MenuSheet = () => {
    const { t } = useTranslation();
    const { browser } = useServices();
    const { toBrowser, replaceWith } = useLeave();
    const page = useActivePage();
    const incognitoSupported = useStore(browser.state, state => state.incognitoSupported);

    return (
        <Sheet title={t('browser.menu')}>
            <Row icon="add" label={t('menu.newTab')} onPress={() => toBrowser(() => browser.openTab())} />
            {incognitoSupported && (
                <Row
                    icon="incognito"
                    label={t('menu.newIncognitoTab')}
                    onPress={() => toBrowser(() => browser.openTab(true))}
                />
            )}
            <Row icon="bookmarks" label={t('bookmarks.title')} onPress={() => replaceWith('Bookmarks')} />
            <Row icon="history" label={t('history.title')} onPress={() => replaceWith('History')} />
            <Row icon="settings" label={t('settings.title')} onPress={() => replaceWith('Settings')} />
            <Hairline />
            {page && <PageActions page={page} />}
            <SettingSwitch setting="darken" icon="darken" label={t('menu.darken')} />
            <Row
                icon="fullscreen"
                label={t('menu.fullscreen')}
                onPress={() => toBrowser(() => browser.setImmersive(true))}
            />
        </Sheet>
    );
};

export default MenuSheet;
