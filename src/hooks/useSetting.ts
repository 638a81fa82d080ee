import { useServices } from '../context/ServicesContext';
import type { Settings } from '../types/data';
import { useStore } from './useStore';

export const useSetting = <K extends keyof Settings>(key: K): [Settings[K], (value: Settings[K]) => void] => {
    const { saved, changeSettings } = useServices();
    return [useStore(saved.settings, settings => settings[key]), value => changeSettings({ [key]: value })];
};
