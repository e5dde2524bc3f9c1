import { AppState } from 'react-native';

/** Calls the listener each time that the app returns to the foreground. */
export function onForeground(listener) {
  AppState.addEventListener('change', (state) => state === 'active' && listener());
}
