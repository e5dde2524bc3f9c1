import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Card } from './Card.jsx';

/**
 * A card that takes the room it is given. Its rows share that room, and scroll under their titles
 * when there are too many. A column is `{ title, flex, align }`.
 */
export function Table({ label, columns, style, headStyle, children }) {
  return (
    <Card role="table" aria-label={label} style={[styles.table, style]}>
      <View role="row" style={[styles.row, styles.head, headStyle]}>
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

export function Row({ isShaded, style, children }) {
  return (
    <View role="row" style={[styles.row, styles.entry, isShaded && styles.shaded, style]}>
      {children}
    </View>
  );
}

/** A `text`, with an optional `note` under it. Children are drawn beside the two. */
export function Cell({ column: { flex, align }, text, note, variant, color, children }) {
  return (
    <View role="cell" style={[styles.cell, { flex }]}>
      <View style={children ? styles.beside : styles.alone}>
        <AppText variant={variant} color={color} align={align}>
          {text}
        </AppText>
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
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, flexBasis: 0, minHeight: 160, padding: space.md, gap: space.xs },
  body: { flexGrow: 1, flexBasis: 0 },
  rows: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.md - space.xs },
  head: { alignItems: 'flex-end' },
  entry: { flexGrow: 1, maxHeight: 104, borderRadius: radius.small },
  shaded: { backgroundColor: colors.page },
  cell: { flexDirection: 'row', alignItems: 'center' },
  alone: { flex: 1 },
  beside: { minWidth: 52 },
  note: { marginTop: -space.xs },
});
