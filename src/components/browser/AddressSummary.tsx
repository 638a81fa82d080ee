import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { leftToRight } from '../../utils/text';
import { originOf, shortUrl } from '../../utils/url';
import Label from '../Label';
import { Cover } from '../layout';

interface AddressSummaryProps {
    url: string;
    title: string;
}

/**
 * Lies over the resting address field. A page chooses its own title, so the host always shows too, and a long host is
 * cut at its start: its end says whose it is.
 */
const AddressSummary = ({ url, title }: AddressSummaryProps) => {
    const { t } = useTranslation();
    const line = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };
    return (
        <Body pointerEvents="none" aria-hidden testID="address-summary">
            {title !== '' && <Label {...line}>{title}</Label>}
            {url ? (
                <Label {...line} ellipsizeMode="head" size={title ? 'small' : 'body'} ink={title ? 'muted' : 'text'}>
                    {leftToRight(shortUrl(originOf(url) || url).slice(-80))}
                </Label>
            ) : (
                <Label {...line} ink="muted">
                    {t('browser.address')}
                </Label>
            )}
        </Body>
    );
};

const Body = styled(Cover)`
    background-color: ${({ theme }) => theme.colors.card};
    justify-content: center;
`;

export default AddressSummary;
