import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { gap, radius } from '../theme';
import Glyph from './Glyph';
import IconButton from './IconButton';
import { bordered, inLine } from './layout';
import TextField, { type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
    value: string;
    onChangeText: (text: string) => void;
}

const SearchField = (props: SearchFieldProps) => {
    const { t } = useTranslation();
    return (
        <RoundField>
            <Glyph name="search" size={18} ink="muted" />
            <TextField placeholder={props.label} returnKeyType="search" {...props} />
            {props.value !== '' && (
                <IconButton icon="close" label={t('common.clearText')} onPress={() => props.onChangeText('')} />
            )}
        </RoundField>
    );
};

export const RoundField = styled(View)`
    ${bordered}
    ${inLine}
    flex: 1;
    gap: ${gap.sm}px;
    border-radius: ${radius.large}px;
    padding-start: ${gap.md}px;
`;

export default SearchField;
