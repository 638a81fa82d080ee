import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';
import type { Range } from '../constants/limits';
import { gap } from '../theme';
import IconButton from './IconButton';
import Label from './Label';
import { inLine } from './layout';
import RowText, { rowShape, type RowTextProps } from './RowText';

interface StepperRowProps extends RowTextProps {
    /** A percentage. */
    value: number;
    range: Range;
    onChange: (value: number) => void;
}

const StepperRow = ({ value, range: { min, max, step }, onChange, ...text }: StepperRowProps) => {
    const { t } = useTranslation();
    return (
        <Body>
            <RowText {...text} />
            <Steps>
                <IconButton
                    icon="subtract"
                    label={t('common.lower', { name: text.label })}
                    disabled={value <= min}
                    onPress={() => onChange(Math.max(min, value - step))}
                />
                <Value strong centered aria-live="polite">
                    {t('common.percent', { value })}
                </Value>
                <IconButton
                    icon="add"
                    label={t('common.raise', { name: text.label })}
                    disabled={value >= max}
                    onPress={() => onChange(Math.min(max, value + step))}
                />
            </Steps>
        </Body>
    );
};

const Body = styled(View)`
    ${rowShape}
`;

const Steps = styled(View)`
    ${inLine}
    margin: 0 -${gap.md}px;
`;

const Value = styled(Label)`
    min-width: 46px;
`;

export default StepperRow;
