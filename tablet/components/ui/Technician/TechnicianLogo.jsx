import { Pressable, StyleSheet } from 'react-native';
import { useServices } from '../../../context/ServicesContext.jsx';
import { Wordmark } from '../Wordmark.jsx';

// Long enough that a member who leans on the screen does not find it.
const HOLD_MS = 1_000;

/** The wordmark. Holding it opens the technician's PIN pad. */
export function TechnicianLogo({ size }) {
  const { technician } = useServices();
  return (
    <Pressable
      role="button"
      aria-label="Gym Station: hold for the technician PIN"
      delayLongPress={HOLD_MS}
      onLongPress={technician.askForPin}
      style={({ pressed }) => [styles.logo, pressed && styles.pressed]}
    >
      <Wordmark size={size} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  logo: { userSelect: 'none' },
  pressed: { opacity: 0.7 },
});
