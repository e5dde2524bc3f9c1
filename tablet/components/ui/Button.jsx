import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { colors, radius, space, target } from '../../constants/theme.js';
import { useOneAtATime } from '../../hooks/useOneAtATime.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';

const KINDS = {
  primary: { ground: colors.coral, edge: colors.coral, text: colors.onDark, variant: 'heading' },
  secondary: { ground: colors.card, edge: colors.outline, text: colors.ink, variant: 'strong' },
  danger: {
    ground: colors.card,
    edge: colors.coralDeep,
    text: colors.coralDeep,
    variant: 'strong',
  },
  quiet: { ground: 'transparent', edge: 'transparent', text: colors.blueDeep, variant: 'strong' },
};

const DISABLED = { ground: colors.line, edge: colors.line, text: colors.outline };

/** With `iconOnly`, the label is for screen readers alone. */
export function Button({
  label,
  icon,
  kind = 'primary',
  large = false,
  iconOnly = false,
  busy = false,
  disabled = false,
  style,
  onPress,
  ...props
}) {
  const { ground, edge, text, variant } = { ...KINDS[kind], ...(disabled && DISABLED) };
  const size = large ? target.large : target.regular;
  const press = useOneAtATime(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={press}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: ground, borderColor: edge, minHeight: size, minWidth: size },
        !iconOnly && styles.padded,
        pressed && styles.pressed,
        style,
      ]}
      {...props}
    >
      {busy && <ActivityIndicator color={text} aria-hidden />}
      {icon && !busy && <Icon name={icon} color={text} size={large ? 32 : 24} />}
      {!iconOnly && (
        <AppText variant={variant} color={text} align="center" style={styles.label}>
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.card,
    borderWidth: 1.5,
  },
  padded: { paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
  pressed: { opacity: 0.7, transform: [{ scale: 0.98 }] },
});
