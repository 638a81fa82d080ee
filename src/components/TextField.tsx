import type { ComponentRef, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { font, fontSize, TARGET } from '../theme';

export type TextFieldHandle = ComponentRef<typeof TextInput>;

export interface TextFieldProps extends TextInputProps {
    label: string;
    ref?: Ref<TextFieldHandle>;
}

/** A bare input that takes text as it is typed: no capitals, corrections or autofill. */
const TextField = ({ label, ...rest }: TextFieldProps) => {
    const { colors } = useTheme();
    return (
        <Input
            aria-label={label}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="off"
            importantForAutofill="no"
            disableFullscreenUI
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            selectionColor={`${colors.accent}66`}
            {...rest}
        />
    );
};

const Input = styled(TextInput)`
    flex: 1;
    min-width: 0;
    min-height: ${TARGET}px;
    padding: 0;
    font-family: ${font.regular};
    font-size: ${fontSize.body}px;
    color: ${({ theme }) => theme.colors.text};
`;

export default TextField;
