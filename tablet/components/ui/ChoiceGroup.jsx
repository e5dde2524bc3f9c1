import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Choice } from './Choice.jsx';
import { Icon } from './Icon.jsx';

/** One choice among a few `options`, each `{ value, label }`. */
export function ChoiceGroup({ label, options, value, onChange, error }) {
  return (
    <View style={styles.group}>
      {label && <AppText variant="label">{label}</AppText>}
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Choice
              key={String(option.value)}
              isChosen={isChosen}
              onPress={() => onChange(option.value)}
            >
              {isChosen && <Icon name="checkmark" color={colors.blueDeep} />}
              <AppText variant="strong" color={isChosen ? colors.blueDeep : colors.ink}>
                {option.label}
              </AppText>
            </Choice>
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
});
