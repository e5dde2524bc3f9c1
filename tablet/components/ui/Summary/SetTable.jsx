import { phaseShares } from '@gym-station/core/workout';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../constants/theme.js';
import { formatCm, formatKg, formatMinutes } from '../../../utils/format.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';

function formatShares(reps) {
  const { concentricPercent, eccentricPercent } = phaseShares(reps);
  return `${concentricPercent}% / ${eccentricPercent}%`;
}

const COLUMNS = [
  { title: 'Set', flex: 0.55, read: (set) => set.index },
  { title: 'Reps', flex: 0.7, read: (set) => set.reps.length },
  { title: 'Average\nrange', flex: 1.2, read: (set) => formatCm(set.avgRangeCm) },
  { title: 'Concentric\n/ eccentric', flex: 1.65, read: (set) => formatShares(set.reps) },
  { title: 'Time', flex: 0.85, read: (set) => formatMinutes(set.durationMs) },
  { title: 'Load', flex: 1.2, read: (set) => (set.loadKg > 0 ? formatKg(set.loadKg) : '–') },
];

export function SetTable({ sets }) {
  return (
    <Card style={styles.card}>
      <View role="table" aria-label="Sets" style={styles.table}>
        <Row
          role="columnheader"
          variant="caption"
          color={colors.muted}
          cellOf={({ title }) => title}
          style={styles.head}
        />
        {sets.map((set, position) => (
          <Row
            key={set.index}
            role="cell"
            variant="strong"
            cellOf={({ read }) => read(set)}
            style={[styles.set, position % 2 === 0 && styles.shaded]}
          />
        ))}
      </View>
    </Card>
  );
}

function Row({ cellOf, style, ...text }) {
  return (
    <View role="row" style={[styles.row, style]}>
      {COLUMNS.map((column, position) => (
        <AppText
          key={column.title}
          {...text}
          align={position === 0 ? 'left' : 'right'}
          style={{ flex: column.flex }}
        >
          {cellOf(column)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: space.md },
  table: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.md - space.xs },
  head: { alignItems: 'flex-end', paddingBottom: space.xs },
  set: { flexGrow: 1, maxHeight: 80, borderRadius: radius.small },
  shaded: { backgroundColor: colors.page },
});
