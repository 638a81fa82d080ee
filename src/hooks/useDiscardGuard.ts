import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from '../context/ServicesContext';

/** Asks before a form with unsaved text is left. Returns the way to leave without asking, for after a save. */
export const useDiscardGuard = (unsaved: boolean): (() => void) => {
    const { prompts } = useServices();
    const navigation = useNavigation();
    const saved = useRef(false);

    usePreventRemove(unsaved, ({ data }) => {
        const leave = () => navigation.dispatch(data.action);
        if (saved.current) {
            leave();
        } else {
            prompts.confirm('discard', leave);
        }
    });

    return () => {
        saved.current = true;
        navigation.goBack();
    };
};
