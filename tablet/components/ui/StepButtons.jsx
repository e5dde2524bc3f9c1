import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme.js';
import { Button } from './Button.jsx';

const REPEAT_MS = 110;

/** Minus and plus, which call `onStep(-1 or 1)`, again and again while held. */
export function StepButtons({ lowerLabel, raiseLabel, large, canLower, canRaise, onStep }) {
  const [heldDirection, setHeldDirection] = useState(0);
  const canStep = (direction) => (direction > 0 ? canRaise : canLower);
  const repeat = useEffectEvent(() =>
    canStep(heldDirection) ? onStep(heldDirection) : setHeldDirection(0),
  );

  useEffect(() => {
    if (heldDirection === 0) return undefined;
    const timer = setInterval(() => repeat(), REPEAT_MS);
    return () => clearInterval(timer);
  }, [heldDirection]);

  const button = (direction, label, icon) => (
    <Button
      kind="secondary"
      large={large}
      iconOnly
      icon={icon}
      label={label}
      disabled={!canStep(direction)}
      onPress={() => onStep(direction)}
      onLongPress={() => setHeldDirection(direction)}
      onPressOut={() => setHeldDirection(0)}
      style={styles.button}
    />
  );

  return (
    <View style={styles.row}>
      {button(-1, lowerLabel, 'remove')}
      {button(1, raiseLabel, 'add')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  button: { flex: 1 },
});
