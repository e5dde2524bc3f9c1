import { createContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore } from '../services/store.js';

export const TouchContext = createContext(null);

function createTouches() {
  const { subscribe, setState } = createStore({});
  let guardCount = 0;
  return {
    subscribe,
    report: () => setState({}),
    isGuarded: () => guardCount > 0,
    beginGuard() {
      guardCount += 1;
      return () => (guardCount -= 1);
    },
  };
}

/** Tells `useUntouched` of every touch, without taking it from the control under the finger. */
export function TouchProvider({ children }) {
  const [touches] = useState(createTouches);

  function watchTouch() {
    touches.report();
    return false;
  }

  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={watchTouch}>
      <TouchContext value={touches}>{children}</TouchContext>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
