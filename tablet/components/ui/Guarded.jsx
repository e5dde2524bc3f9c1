import { useContext, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchContext } from '../../context/TouchContext.jsx';

// Longer than a double tap, and shorter than it takes to read a screen and aim at it.
const GUARD_MS = 500;

function Shield() {
  const touches = useContext(TouchContext);
  const [isUp, setUp] = useState(true);

  useLayoutEffect(() => {
    if (!isUp) return undefined;
    const endGuard = touches.beginGuard();
    const timer = setTimeout(setUp, GUARD_MS, false);
    return () => {
      endGuard();
      clearTimeout(timer);
    };
  }, [isUp, touches]);

  return isUp && <View testID="tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />;
}

/**
 * Ignores taps for half a second after it appears and after each change of `step`, so that the
 * second half of a double tap cannot land on what the first half brought up.
 */
export function Guarded({ step, style = styles.fill, children }) {
  return (
    <View style={style}>
      {children}
      <Shield key={String(step)} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
