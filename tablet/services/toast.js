import Toast from 'react-native-toast-message';

const VISIBLE_MS = { success: 3_000, error: 8_000 };

const show = (type) => (message) =>
  Toast.show({ type, text1: message, visibilityTime: VISIBLE_MS[type] });

export const toast = { success: show('success'), error: show('error') };
