import { View } from 'react-native';
import styled from 'styled-components/native';
import { gap } from '../theme';
import Label from './Label';
import { bordered, inLine, Padded } from './layout';
import TextField, { type TextFieldProps } from './TextField';

interface FormFieldProps extends TextFieldProps {
    error?: string | null;
}

/** An input with its label above and its error below. */
const FormField = ({ error, ...rest }: FormFieldProps) => (
    <Padded>
        <Label ink="muted">{rest.label}</Label>
        <Box $invalid={Boolean(error)}>
            <TextField {...rest} />
        </Box>
        {error && (
            <Label role="alert" aria-live="polite" ink="alert">
                {error}
            </Label>
        )}
    </Padded>
);

const Box = styled(View)<{ $invalid: boolean }>`
    ${bordered}
    ${inLine}
    padding: 0 ${gap.md}px;
    border-color: ${({ theme, $invalid }) => ($invalid ? theme.colors.alert : theme.colors.border)};
`;

export default FormField;
