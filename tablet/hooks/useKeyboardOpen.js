import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange) {
  const events = ['keyboardDidShow', 'keyboardDidHide'];
  const subscriptions = events.map((event) => Keyboard.addListener(event, onChange));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export const useKeyboardOpen = () => useSyncExternalStore(subscribe, () => Keyboard.isVisible());
