// Stands in for both react-native-share and the clipboard.
import { asked } from './phone';

export default {
    open: async ({ message }: { message: string }) => asked.shared.push(message),
    setString: (text: string) => asked.copied.push(text),
};
