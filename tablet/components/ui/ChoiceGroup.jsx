import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radius, space, target } from '../../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';

/** One choice among a few `options`, each `{ value, label }`. */
export function ChoiceGroup({ label, options, value, onChange, error }) {
  return (
    <View style={styles.group}>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Pressable
              key={String(option.value)}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [
                styles.option,
                isChosen && styles.chosen,
                pressed && styles.pressed,
              ]}
            >
              {isChosen && <Icon name="checkmark" color={colors.blueDeep} />}
              <AppText variant="strong" color={isChosen ? colors.blueDeep : colors.ink}>
                {option.label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
      {error && (
        <AppText variant="caption" role="alert" color={colors.coralDeep}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: target.regular,
    paddingHorizontal: space.md,
    backgroundColor: colors.field,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.line,
  },
  chosen: { backgroundColor: colors.blueTint, borderColor: colors.blue },
  pressed: { opacity: 0.7 },
});
