import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radius, space, target } from '../../../constants/theme.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';

/** One choice among many `rows`, each `{ id, name, detail }`. */
export function PickList({ label, rows, chosenId, onChoose }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {rows.map((row) => {
        const isChosen = row.id === chosenId;
        return (
          <Pressable
            key={row.id}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(row)}
            style={({ pressed }) => [
              styles.row,
              isChosen && styles.chosen,
              pressed && styles.pressed,
            ]}
          >
            <Icon
              name={isChosen ? 'radio-button-on' : 'radio-button-off'}
              color={isChosen ? colors.blueDeep : colors.muted}
            />
            <AppText variant="strong" style={styles.name}>
              {row.name}
            </AppText>
            <AppText variant="caption" color={colors.muted} align="right" style={styles.detail}>
              {row.detail}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: target.regular,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.field,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.line,
  },
  chosen: { backgroundColor: colors.blueTint, borderColor: colors.blue },
  pressed: { opacity: 0.7 },
  name: { flex: 1 },
  detail: { maxWidth: '45%' },
});
