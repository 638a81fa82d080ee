import { useTranslation } from 'react-i18next';
import { version } from '../../package.json';
import Label from '../components/Label';
import { Padded, Scroll } from '../components/layout';
import Message from '../components/Message';
import TitledScreen from '../components/TitledScreen';

const PARAGRAPHS = ['local', 'network', 'header', 'phishing', 'licences'] as const;

const AboutScreen = () => {
    const { t } = useTranslation();
    return (
        <TitledScreen title={t('settings.about')}>
            <Scroll>
                <Message
                    icon="sun"
                    ink="accent"
                    title={t('browser.welcomeTitle')}
                    text={t('about.version', { version })}
                />
                {PARAGRAPHS.map(paragraph => (
                    <Padded key={paragraph}>
                        <Label>{t(`about.${paragraph}`)}</Label>
                    </Padded>
                ))}
            </Scroll>
        </TitledScreen>
    );
};

export default AboutScreen;
