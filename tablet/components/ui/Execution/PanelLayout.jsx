import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';

/** The dark panel's three parts: stacked in landscape, and with `figure` first in portrait. */
export function PanelLayout({ top, figure, bottom }) {
  const { isPortrait } = useLayout();
  if (!isPortrait) {
    return (
      <View style={styles.column}>
        {top}
        {figure}
        {bottom}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.half}>{figure}</View>
      <View style={styles.column}>
        {top}
        {bottom}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, justifyContent: 'space-between', gap: space.sm },
  row: { flex: 1, flexDirection: 'row', gap: space.lg },
  half: { flex: 1, justifyContent: 'center' },
});
