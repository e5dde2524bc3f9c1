import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';

export function Chip({ tone = 'neutral', icon, label, large = false, style }) {
  const { text, icon: toneIcon } = tones[tone];
  return (
    <View style={[styles.chip, grounds[tone], style]}>
      <Icon name={icon ?? toneIcon} color={text} size={large ? 28 : 20} />
      <AppText variant={large ? 'heading' : 'label'} color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const grounds = StyleSheet.create(
  Object.fromEntries(
    Object.entries(tones).map(([tone, { ground }]) => [tone, { backgroundColor: ground }]),
  ),
);

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
