import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radius, shadow, space, target } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { AppText } from '../AppText.jsx';
import { Chip } from '../Chip.jsx';
import { GradientPanel } from '../GradientPanel.jsx';
import { Icon } from '../Icon.jsx';
import { LastSets } from '../Setup/LastTime.jsx';
import { MuscleFigure } from './MuscleFigure.jsx';

export function FunctionCard({
  machineFunction: { name, muscleGroup },
  nameVariant,
  history: { plan, lastSession },
  onPress,
}) {
  const { t } = useLocale();
  const { isCompact, isPortrait } = useLayout();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    >
      <GradientPanel style={styles.picture}>
        <MuscleFigure muscleGroup={muscleGroup} />
        {plan && (
          <Chip
            large
            tone="info"
            icon="clipboard"
            label={t('setup.plan.ready')}
            style={styles.plan}
          />
        )}
      </GradientPanel>
      <View style={styles.caption}>
        <View style={styles.choice}>
          <View style={styles.words}>
            <AppText variant={nameVariant}>{name}</AppText>
            <AppText variant="heading" color={colors.coralDeep}>
              {t(`common.muscleGroup.${muscleGroup}`)}
            </AppText>
          </View>
          <View style={styles.go}>
            <Icon name="arrow-forward" size={36} color={colors.onDark} />
          </View>
        </View>
        {lastSession && <LastSets session={lastSession} most={isCompact && !isPortrait ? 3 : 4} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, backgroundColor: colors.card, borderRadius: radius.dialog, ...shadow },
  pressed: { opacity: 0.7, transform: [{ scale: 0.99 }] },
  picture: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    minHeight: 240,
    // Both cards' pictures end on one line, unless a long caption needs more room.
    maxHeight: '68%',
    padding: 0,
    borderRadius: radius.dialog,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  plan: { minHeight: target.regular, paddingHorizontal: space.lg, borderRadius: 0 },
  caption: {
    marginVertical: 'auto',
    gap: space.md - space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
  go: {
    width: target.large,
    height: target.large,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.coral,
  },
});
