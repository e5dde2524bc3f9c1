import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme.js';
import { useSize } from '../../../hooks/useSize.js';
import { Card } from '../Card.jsx';
import { Legend } from './Legend.jsx';

/** A legend over a plot that takes all spare room. `children` draws it, given its size. */
export function ChartCard({ label, legend, children }) {
  const [size, onLayout] = useSize();
  return (
    <Card style={styles.card}>
      <Legend entries={legend} />
      <View role="img" aria-label={label} onLayout={onLayout} style={styles.plot}>
        {size && children(size)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingVertical: space.md, gap: space.sm },
  plot: { flexGrow: 1, minHeight: 140 },
});
