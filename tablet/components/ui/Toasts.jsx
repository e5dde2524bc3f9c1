import { StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';
import { shadow } from '../../constants/theme.js';
import { Notice } from './Notice.jsx';

const renderToast = ({ type, text1 }) =>
  text1 ? <Notice tone={type} title={text1} style={styles.toast} /> : null;

const CONFIG = { success: renderToast, error: renderToast };

export const Toasts = () => <Toast config={CONFIG} />;

const styles = StyleSheet.create({ toast: { width: 640, maxWidth: '90%', ...shadow } });
