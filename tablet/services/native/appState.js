import { AppState } from 'react-native';

/** Calls the listener each time that the app returns to the foreground. */
export function onForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
