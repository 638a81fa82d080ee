import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TIMER_CHOICES, type TimerChoice } from '../../types/data';
import Choices from '../Choices';

interface TimerChoicesProps {
    label: string;
    value: TimerChoice;
    onChange: (minutes: TimerChoice) => void;
    testID: string;
    aside?: ReactNode;
}

const TimerChoices = (props: TimerChoicesProps) => {
    const { t } = useTranslation();
    return (
        <Choices
            options={TIMER_CHOICES}
            labelOf={value => (value ? t('common.minutes', { value }) : t('awake.noTimer'))}
            {...props}
        />
    );
};

export default TimerChoices;
