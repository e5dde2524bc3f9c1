import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radius, shadow, space, target } from '../../../constants/theme.js';
import { capitalise, formatKg, plural } from '../../../utils/format.js';
import { AppText } from '../AppText.jsx';
import { GradientPanel } from '../GradientPanel.jsx';
import { Icon } from '../Icon.jsx';
import { MuscleFigure } from './MuscleFigure.jsx';

const describeLast = ({ totalReps, loadKg }) =>
  `Last time: ${plural(totalReps, 'rep')}${loadKg > 0 ? ` at ${formatKg(loadKg)}` : ''}`;

export function FunctionCard({
  machineFunction: { name, muscleGroup },
  nameVariant,
  lastSession,
  onPress,
}) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    >
      <GradientPanel style={styles.picture}>
        <MuscleFigure muscleGroup={muscleGroup} />
      </GradientPanel>
      <View style={styles.caption}>
        <View style={styles.words}>
          <AppText variant={nameVariant}>{name}</AppText>
          <AppText variant="heading" color={colors.coralDeep}>
            {capitalise(muscleGroup)}
          </AppText>
          {lastSession && <AppText color={colors.muted}>{describeLast(lastSession)}</AppText>}
        </View>
        <View style={styles.go}>
          <Icon name="arrow-forward" size={36} color={colors.onDark} />
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, backgroundColor: colors.card, borderRadius: radius.dialog, ...shadow },
  pressed: { opacity: 0.7, transform: [{ scale: 0.99 }] },
  picture: {
    flexGrow: 1,
    minHeight: 240,
    borderRadius: radius.dialog,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 184,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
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
