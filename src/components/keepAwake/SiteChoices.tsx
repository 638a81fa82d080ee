import { useTranslation } from 'react-i18next';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { SITE_CHOICES } from '../../types/data';
import { leftToRight } from '../../utils/text';
import Choices from '../Choices';
import Label from '../Label';
import { Padded } from '../layout';

const SiteChoices = () => {
    const { t } = useTranslation();
    const { keepAwake, status } = useKeepAwake();

    if (!status.host) {
        return (
            <Padded>
                <Label ink="muted">{t('awake.noSite')}</Label>
            </Padded>
        );
    }
    const labels = {
        follow: t('awake.follow'),
        on: status.siteChoice === 'on' ? t('awake.alwaysMode', { mode: t(`awake.${status.mode}`) }) : t('awake.always'),
        never: t('awake.never'),
    };
    return (
        <Choices
            label={t('awake.site')}
            aside={<Label ink="muted">{leftToRight(status.host)}</Label>}
            options={SITE_CHOICES}
            value={status.siteChoice}
            labelOf={choice => labels[choice]}
            onChange={keepAwake.pickSite}
            testID="site"
        />
    );
};

export default SiteChoices;
