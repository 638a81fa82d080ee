import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';

export const shareLink = async (url: string, title: string): Promise<void> => {
    await Share.open({ message: url, subject: title, failOnCancel: false });
};

export const copyLink = (url: string): void => Clipboard.setString(url);
