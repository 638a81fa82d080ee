import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { gap, radius } from '../../theme';
import Label from '../Label';
import { filling } from '../layout';

const Toast = () => {
    const { t } = useTranslation();
    const notice = useStore(useServices().prompts.toast);
    return (
        notice && (
            <Layer pointerEvents="none">
                <Bubble testID="toast">
                    <Label ink="onFill" centered>
                        {t(`notice.${notice}`)}
                    </Label>
                </Bubble>
            </Layer>
        )
    );
};

const Layer = styled(SafeAreaView)`
    ${filling}
    align-items: center;
    justify-content: flex-end;
    padding: 72px ${gap.lg}px;
`;

const Bubble = styled(View)`
    background-color: ${({ theme }) => theme.colors.text};
    border: 1px solid ${({ theme }) => theme.colors.onFill};
    border-radius: ${radius.medium}px;
    padding: ${gap.md}px ${gap.lg}px;
    elevation: 6;
`;

export default Toast;
