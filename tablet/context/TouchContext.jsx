import { createContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore } from '../services/store.js';

export const TouchContext = createContext(null);

/** Tells `useUntouched` of every touch, without taking it from the control under the finger. */
export function TouchProvider({ children }) {
  const [touches] = useState(() => {
    const { subscribe, setState } = createStore({});
    return { subscribe, report: () => setState({}) };
  });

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
