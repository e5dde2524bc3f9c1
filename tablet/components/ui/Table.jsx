import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Card } from './Card.jsx';

/**
 * A card that takes the room it is given. Its rows share that room, and scroll under their titles
 * when there are too many. A column is `{ title, flex, align }`.
 */
export function Table({ label, columns, style, children }) {
  return (
    <Card role="table" aria-label={label} style={[styles.table, style]}>
      <View role="row" style={[styles.row, styles.head]}>
        {columns.map(({ title, flex, align }) => (
          <AppText
            key={title}
            role="columnheader"
            variant="caption"
            color={colors.muted}
            align={align}
            style={{ flex }}
          >
            {title}
          </AppText>
        ))}
      </View>
      <ScrollView
        role="rowgroup"
        tabIndex={0}
        nestedScrollEnabled
        persistentScrollbar
        style={styles.body}
        contentContainerStyle={styles.rows}
      >
        {children}
      </ScrollView>
    </Card>
  );
}

/** No line parts a row from the one that it `continues`. */
export function Row({ continues, style, children }) {
  return (
    <View role="row" style={[styles.row, styles.entry, !continues && styles.ruled, style]}>
      {children}
    </View>
  );
}

export function Cell({ column: { flex }, children }) {
  return (
    <View role="cell" style={[styles.line, { flex }]}>
      {children}
    </View>
  );
}

/** A `text` with an optional `mark` before it and `note` under it. Children go beside them all. */
export function TextCell({ column, text, mark, note, variant, color, children }) {
  const { align } = column;
  const figure = (
    <AppText variant={variant} color={color} align={align}>
      {text}
    </AppText>
  );
  return (
    <Cell column={column}>
      <View style={children ? styles.beside : styles.alone}>
        {mark ? (
          <View style={[styles.line, styles.marked]}>
            {mark}
            {figure}
          </View>
        ) : (
          figure
        )}
        {Boolean(note) && (
          <AppText
            variant="caption"
            color={color ?? colors.muted}
            align={align}
            style={styles.note}
          >
            {note}
          </AppText>
        )}
      </View>
      {children}
    </Cell>
  );
}

const styles = StyleSheet.create({
  table: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 160,
    paddingHorizontal: space.sm,
    paddingTop: space.md - space.xs,
    paddingBottom: space.xs,
    gap: space.sm,
  },
  body: { flexGrow: 1, flexBasis: 0 },
  rows: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: space.md },
  head: { alignItems: 'flex-end' },
  entry: { flexGrow: 1, maxHeight: 176 },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  line: { flexDirection: 'row', alignItems: 'center' },
  marked: { gap: space.sm },
  alone: { flex: 1 },
  beside: { minWidth: 52 },
  note: { marginTop: -space.xs },
});
