import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import BrowserChrome from '../components/browser/BrowserChrome';
import { Ground } from '../components/TitledScreen';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../hooks/useStore';
import { useActivePage } from '../hooks/useTab';

const BrowserScreen = () => {
    const { browser } = useServices();
    const page = useActivePage();
    const immersive = useStore(browser.state, state => state.immersive);
    const needsTab = useIsFocused() && !page;

    useEffect(() => {
        if (needsTab) {
            browser.openTab();
        }
    }, [browser, needsTab]);

    return <Ground>{page && <BrowserChrome page={page} immersive={immersive} />}</Ground>;
};

export default BrowserScreen;
