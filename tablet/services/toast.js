import Toast from 'react-native-toast-message';

const VISIBLE_MS = { success: 3_000, error: 8_000 };

let latest = null;

/** Gives a function that takes this toast down, and never one that has replaced it. */
const show = (type) => (message) => {
  const shown = { type, text1: message, visibilityTime: VISIBLE_MS[type] };
  latest = shown;
  Toast.show(shown);
  return () => latest === shown && Toast.hide();
};

export const toast = { success: show('success'), error: show('error') };
