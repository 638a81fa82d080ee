import { Switch, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import Row, { type RowProps } from './Row';

interface SwitchRowProps extends RowProps {
    value: boolean;
    onChange: (value: boolean) => void;
}

/** The whole row is the switch. The one drawn at its end only shows the value. */
const SwitchRow = ({ value, onChange, ...rest }: SwitchRowProps) => {
    const { colors } = useTheme();
    return (
        <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} {...rest}>
            <View pointerEvents="none" aria-hidden>
                <Switch
                    value={value}
                    focusable={false}
                    thumbColor={value ? colors.accent : colors.muted}
                    trackColor={{ true: `${colors.accent}80`, false: colors.border }}
                />
            </View>
        </Row>
    );
};

export default SwitchRow;
