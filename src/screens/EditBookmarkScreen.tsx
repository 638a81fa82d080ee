import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AddressForm from '../components/AddressForm';
import FormField from '../components/FormField';
import { MAX_TITLE_LENGTH } from '../constants/limits';
import { useServices } from '../context/ServicesContext';
import type { Routes } from '../types/navigation';
import { WebAddressField } from '../utils/address';
import { saveBookmark } from '../utils/bookmarks';

const EditBookmarkScreen = ({ route }: NativeStackScreenProps<Routes, 'EditBookmark'>) => {
    const { t } = useTranslation();
    const { saved } = useServices();
    const { bookmark } = route.params;
    const [title, setTitle] = useState(bookmark.title);

    return (
        <AddressForm
            title={t('bookmarks.edit')}
            label={t('bookmarks.address')}
            initial={bookmark.url}
            schema={WebAddressField}
            otherChanges={title !== bookmark.title}
            onSave={url => saveBookmark(saved.bookmarks, { url, title }, bookmark)}>
            <FormField
                label={t('bookmarks.name')}
                value={title}
                maxLength={MAX_TITLE_LENGTH}
                autoCapitalize="sentences"
                onChangeText={setTitle}
            />
        </AddressForm>
    );
};

export default EditBookmarkScreen;
