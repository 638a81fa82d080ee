import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's Back while `enabled`. The handler enabled last goes first; returning false passes Back on. */
export const useBackButton = (enabled: boolean, onBack: () => boolean | void): void => {
    const handle = useEffectEvent(() => onBack() !== false);
    useEffect(() => {
        const subscription = enabled ? BackHandler.addEventListener('hardwareBackPress', () => handle()) : null;
        return () => subscription?.remove();
    }, [enabled]);
};
