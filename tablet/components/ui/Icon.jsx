import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../constants/theme.js';

/** Icons only decorate: the text or label beside one carries its meaning. */
export function Icon({ name, size = 24, color = colors.ink }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
