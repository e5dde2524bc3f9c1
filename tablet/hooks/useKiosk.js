import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useKeepAwake } from '../services/native/keepAwake.js';

/** Keeps the screen on, and stops Android's Back from leaving the app in mid-set. */
export function useKiosk() {
  useKeepAwake();
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);
}
