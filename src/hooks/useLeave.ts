import { StackActions, useNavigation } from '@react-navigation/native';
import type { Routes } from '../types/navigation';

/** The ways out of a sheet or a list. */
export const useLeave = () => {
    const navigation = useNavigation();
    return {
        /** Runs the action and shows the Browser screen, unless the action was refused and gave false or null. */
        toBrowser: (action: () => unknown): void => {
            const result = action();
            if (result !== false && result !== null) {
                navigation.dispatch(StackActions.popTo('Browser'));
            }
        },
        replaceWith: (route: keyof Routes): void => navigation.dispatch(StackActions.replace(route)),
    };
};
