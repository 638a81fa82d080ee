import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Scroll } from '../components/layout';
import LinkRow from '../components/LinkRow';
import Section from '../components/Section';
import BrowsingSettings from '../components/settings/BrowsingSettings';
import KeepAwakeSettings from '../components/settings/KeepAwakeSettings';
import SettingSwitch from '../components/SettingSwitch';
import StepperRow from '../components/StepperRow';
import TitledScreen from '../components/TitledScreen';
import { type Language, LANGUAGE_NAMES } from '../constants/languages';
import { TEXT_SCALE } from '../constants/limits';
import { useSetting } from '../hooks/useSetting';

const SettingsHome = () => {
    const { t, i18n } = useTranslation();
    const { navigate } = useNavigation();
    const [textScale, setTextScale] = useSetting('textScale');

    return (
        <TitledScreen title={t('settings.title')}>
            <Scroll>
                <KeepAwakeSettings />
                <BrowsingSettings />
                <Section title={t('settings.appearance')}>
                    <SettingSwitch setting="darkInterface" label={t('settings.darkInterface')} />
                    <SettingSwitch setting="darken" label={t('menu.darken')} />
                    <StepperRow
                        label={t('settings.defaultTextSize')}
                        value={textScale}
                        range={TEXT_SCALE}
                        onChange={setTextScale}
                    />
                    <LinkRow
                        testID="language"
                        label={t('settings.language')}
                        hint={LANGUAGE_NAMES[i18n.language as Language]}
                        onPress={() => navigate('Language')}
                    />
                </Section>
                <Section title={t('settings.privacy')}>
                    <SettingSwitch setting="httpsOnly" label={t('settings.httpsOnly')} />
                    <LinkRow label={t('clear.title')} onPress={() => navigate('ClearData')} />
                    <LinkRow label={t('settings.about')} onPress={() => navigate('About')} />
                </Section>
            </Scroll>
        </TitledScreen>
    );
};

export default SettingsHome;
