import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme.js';
import { AppText } from './AppText.jsx';

export function Wordmark({ size = 44 }) {
  return (
    <View role="img" aria-label="Gym Station" style={styles.mark}>
      <AppText variant="display" aria-hidden style={{ fontSize: size, lineHeight: size * 1.2 }}>
        <Text style={styles.brand}>Gym</Text> Station
      </AppText>
      <View style={[styles.bar, { width: size * 1.8, height: size / 10 }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', gap: space.xs },
  brand: { color: colors.coralLettering },
  bar: { backgroundColor: colors.coral, borderRadius: radius.pill },
});
