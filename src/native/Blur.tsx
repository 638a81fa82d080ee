import { BlurView } from '@react-native-community/blur';
import { StyleSheet } from 'react-native';

/** Blurs whatever lies behind its parent. */
const Blur = () => <BlurView blurAmount={10} overlayColor="transparent" style={StyleSheet.absoluteFill} />;

export default Blur;
