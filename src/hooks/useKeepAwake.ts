import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { type AwakeLabel, labelOf } from '../keepAwake/wording';
import { useStore } from './useStore';

export const useKeepAwake = () => {
    const { keepAwake } = useServices();
    return { keepAwake, status: useStore(keepAwake.status) };
};

/** What the chip says, as a name and in words. */
export const useAwakeLabel = (): [AwakeLabel, string] => {
    const label = useStore(useServices().keepAwake.status, labelOf);
    return [label, useTranslation().t(`awake.${label}`)];
};
