import { StyleSheet, View } from 'react-native';
import { colors } from '../../../constants/theme.js';
import { AppText } from '../AppText.jsx';

/** A live figure under its label. */
export function Readout({ label, value }) {
  return (
    <View role="group" aria-label={label}>
      <AppText variant="label" color={colors.muted}>
        {label}
      </AppText>
      <AppText variant="figure" style={styles.value}>
        {value ?? '–'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ value: { fontVariant: ['tabular-nums'] } });
