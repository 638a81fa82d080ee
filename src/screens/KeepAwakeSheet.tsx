import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AwakeReason from '../components/keepAwake/AwakeReason';
import Countdown from '../components/keepAwake/Countdown';
import SiteChoices from '../components/keepAwake/SiteChoices';
import TimerChoices from '../components/keepAwake/TimerChoices';
import OptionRow from '../components/OptionRow';
import Section from '../components/Section';
import SettingSwitch from '../components/SettingSwitch';
import Sheet from '../components/Sheet';
import SwitchRow from '../components/SwitchRow';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { isOn } from '../keepAwake/rules';
import { MODES } from '../types/data';
import { leftToRight } from '../utils/text';

const KeepAwakeSheet = () => {
    const { t } = useTranslation();
    const { keepAwake, status } = useKeepAwake();
    const on = isOn(status.state);
    const never = status.siteChoice === 'never';

    return (
        <Sheet title={t('awake.title')}>
            <Section>
                <View>
                    {/* The sheet grows upward, so a longer reason never moves the switch from under the finger. */}
                    <AwakeReason />
                    <SwitchRow
                        testID="awake-switch"
                        label={t('awake.switch')}
                        hint={never ? t('awake.neverRule', { host: leftToRight(status.host ?? '') }) : undefined}
                        value={on}
                        disabled={never}
                        onChange={on ? keepAwake.turnOff : keepAwake.turnOn}
                    />
                </View>
                <View role="radiogroup" aria-label={t('awake.mode')}>
                    {MODES.map(mode => (
                        <OptionRow
                            key={mode}
                            testID={`mode-${mode}`}
                            icon={mode}
                            label={t(`awake.${mode}`)}
                            hint={t(`awake.${mode}Hint`)}
                            checked={on && status.mode === mode}
                            onPress={() => keepAwake.pickMode(mode)}
                        />
                    ))}
                </View>
                <TimerChoices
                    label={t('awake.timer')}
                    aside={<Countdown />}
                    value={status.timerChoice}
                    onChange={keepAwake.pickTimer}
                    testID="timer"
                />
                <SettingSwitch setting="smartDim" label={t('awake.smartDim')} />
            </Section>
            <SiteChoices />
        </Sheet>
    );
};

export default KeepAwakeSheet;
