import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import AddressForm from '../components/AddressForm';
import { useServices } from '../context/ServicesContext';
import type { Routes } from '../types/navigation';
import { SearchTemplateField, WebAddressField } from '../utils/address';

const EditAddressScreen = ({ route }: NativeStackScreenProps<Routes, 'EditAddress'>) => {
    const { t } = useTranslation();
    const { saved, changeSettings } = useServices();
    const settings = saved.settings.get();

    return route.params.setting === 'homeUrl' ? (
        <AddressForm
            title={t('settings.homeUrl')}
            label={t('settings.homeAddress')}
            initial={settings.homeUrl ?? ''}
            schema={WebAddressField}
            onSave={homeUrl => changeSettings({ homeUrl, startup: 'homeUrl' })}
        />
    ) : (
        <AddressForm
            title={t('settings.searchEngine')}
            label={t('settings.template')}
            initial={settings.searchTemplate}
            schema={SearchTemplateField}
            onSave={searchTemplate => changeSettings({ searchTemplate })}
        />
    );
};

export default EditAddressScreen;
