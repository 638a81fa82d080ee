import type { ReactNode } from 'react';
import { RefreshControl, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

export interface PullControlProps {
    enabled: boolean;
    refreshing: boolean;
    onRefresh: () => void;
    style?: StyleProp<ViewStyle>;
    /** A web view, which feeds the control by nested scrolling, or a scroll view. */
    children?: ReactNode;
}

/** The platform's refresh control in the theme's colours. */
const PullControl = (props: PullControlProps) => {
    const { colors } = useTheme();
    return <RefreshControl {...props} colors={[colors.accent]} progressBackgroundColor={colors.card} />;
};

export default PullControl;
