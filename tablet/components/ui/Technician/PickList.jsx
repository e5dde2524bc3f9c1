import { ScrollView, StyleSheet } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { AppText } from '../AppText.jsx';
import { Choice } from '../Choice.jsx';
import { Icon } from '../Icon.jsx';

/** One choice among many `rows`, each `{ id, name, detail }`. It scrolls by itself. */
export function PickList({ label, rows, chosenId, onChoose }) {
  return (
    <ScrollView
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      nestedScrollEnabled
      contentContainerStyle={styles.list}
    >
      {rows.map((row) => {
        const isChosen = row.id === chosenId;
        return (
          <Choice key={row.id} isChosen={isChosen} onPress={() => onChoose(row)} style={styles.row}>
            <Icon
              name={isChosen ? 'radio-button-on' : 'radio-button-off'}
              color={isChosen ? colors.blueDeep : colors.muted}
            />
            <AppText variant="strong" style={styles.name}>
              {row.name}
            </AppText>
            <AppText
              variant="caption"
              color={colors.muted}
              align="right"
              numberOfLines={2}
              style={styles.detail}
            >
              {row.detail}
            </AppText>
          </Choice>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  row: { gap: space.md, paddingVertical: space.sm },
  name: { flex: 1 },
  detail: { maxWidth: '45%' },
});
