import { useTranslation } from 'react-i18next';
import { startOfDay } from '../../utils/history';
import Section from '../Section';

interface DayHeadingProps {
    /** Local midnight. */
    start: number;
}

const DayHeading = ({ start }: DayHeadingProps) => {
    const { t, i18n } = useTranslation();
    const today = startOfDay(Date.now());
    const nearDays = { [today]: t('history.today'), [startOfDay(today - 1)]: t('history.yesterday') };
    const date = () =>
        new Date(start).toLocaleDateString(i18n.language, {
            weekday: 'long',
            day: 'numeric',
            month: 'long',
            year: 'numeric',
        });
    return <Section title={nearDays[start] ?? date()} />;
};

export default DayHeading;
