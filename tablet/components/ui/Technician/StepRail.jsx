import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { AppText } from '../AppText.jsx';
import { GradientPanel } from '../GradientPanel.jsx';
import { Icon } from '../Icon.jsx';
import { PlateRings } from '../PlateRings.jsx';

/** Where a job of several `steps` stands, `doneCount` of them being behind it. */
export function StepRail({ title, steps, doneCount }) {
  const { t } = useLocale();
  const { isPortrait, isCompact } = useLayout();
  const beside = isCompact ? styles.narrow : styles.wide;
  return (
    <GradientPanel style={[styles.panel, !isPortrait && beside]}>
      <View style={styles.corner}>
        <PlateRings />
      </View>
      <AppText variant={isCompact ? 'heading' : 'title'} color={colors.onDark}>
        {title}
      </AppText>
      <View
        role="list"
        aria-label={t('technician.steps')}
        style={isPortrait ? styles.across : styles.down}
      >
        {steps.map((label, index) => (
          <View
            key={label}
            role="listitem"
            aria-current={index === doneCount && 'step'}
            style={styles.step}
          >
            <Marker number={index + 1} isDone={index < doneCount} isNow={index === doneCount} />
            <AppText variant={isCompact ? 'label' : 'strong'} color={colors.onDark}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </GradientPanel>
  );
}

const Marker = ({ number, isDone, isNow }) => (
  <View style={[styles.marker, isDone && styles.done, isNow && styles.now]}>
    {isDone ? (
      <Icon name="checkmark" color={colors.onDark} />
    ) : (
      <AppText variant="strong" color={isNow ? colors.night : colors.onDark}>
        {number}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  panel: { borderRadius: radius.dialog, gap: space.lg, overflow: 'hidden' },
  wide: { width: 232 },
  narrow: { width: 184, paddingHorizontal: space.md },
  corner: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  down: { gap: space.lg },
  across: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  step: { flexDirection: 'row', alignItems: 'center', gap: space.md - space.xs },
  marker: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onDarkLine,
  },
  done: { backgroundColor: colors.green, borderColor: colors.green },
  now: { backgroundColor: colors.onDark, borderColor: colors.onDark },
});
