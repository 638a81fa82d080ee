import { useTranslation } from 'react-i18next';
import { RIGHT_TO_LEFT } from '../constants/languages';

export const useDirection = (): 'ltr' | 'rtl' =>
    RIGHT_TO_LEFT.includes(useTranslation().i18n.language) ? 'rtl' : 'ltr';
