import { StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';
import { shadow, space, tones } from '../../constants/theme.js';
import { Notice } from './Notice.jsx';

const renderToast = ({ type, text1, isVisible }) =>
  isVisible ? (
    <Notice tone={type} title={text1} style={[styles.toast, { borderColor: tones[type].text }]} />
  ) : null;

const CONFIG = { success: renderToast, error: renderToast };

export const Toasts = () => <Toast config={CONFIG} topOffset={space.md} />;

// Narrow enough to leave a header's last button free in portrait.
const styles = StyleSheet.create({
  toast: { width: 480, maxWidth: '90%', borderWidth: 2, ...shadow },
});
