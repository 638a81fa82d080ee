import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useSetting } from '../../hooks/useSetting';
import { hasLetGo, isOn, RESUME_MARGIN } from '../../keepAwake/rules';
import { reasonsOf } from '../../keepAwake/wording';
import Label from '../Label';
import { Fill, Line, Padded } from '../layout';
import { Centered } from '../IconButton';

/** Says why the screen is or isn't being kept on, and offers the default when the switch overrides it. */
const AwakeReason = () => {
    const { t } = useTranslation();
    const { keepAwake, status } = useKeepAwake();
    const [threshold] = useSetting('lowBatteryPercent');
    const [globalDefault] = useSetting('keepAwakeDefault');
    const chosen = status.state === 'inactive' ? 'off' : status.mode;
    const calmInk = isOn(status.state) ? 'good' : 'muted';

    return (
        <Body>
            {reasonsOf(status).map(reason => (
                <Label
                    key={reason}
                    testID="awake-reason"
                    ink={hasLetGo(status.state) || status.refused ? 'alert' : calmInk}>
                    {t(`why.${reason}`, { level: status.lowBatteryLevel, resume: threshold + RESUME_MARGIN })}
                </Label>
            ))}
            {status.source === 'session' && chosen !== globalDefault && (
                <Line>
                    <Fill>
                        <Label size="small" ink="muted">
                            {t('awake.overridden', { mode: t(`awake.${globalDefault}`) })}
                        </Label>
                    </Fill>
                    <Centered onPress={keepAwake.followDefault}>
                        <Label strong ink="accent">
                            {t('awake.useDefault')}
                        </Label>
                    </Centered>
                </Line>
            )}
        </Body>
    );
};

const Body = styled(Padded)`
    padding-bottom: 0;
    gap: 0;
`;

export default AwakeReason;
