import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../constants/theme.js';
import { AppText } from '../AppText.jsx';

/** A title over one segment for each set, lit up to `setIndex`. */
export const SetProgress = memo(function SetProgress({ title, setIndex, targetSets }) {
  return (
    <View style={styles.progress}>
      <AppText variant="title" color={colors.onDark} role="heading" aria-level={2} align="center">
        {title}
      </AppText>
      <View style={styles.segments}>
        {Array.from({ length: targetSets }, (_, position) => (
          <View key={position} style={[styles.segment, position < setIndex && styles.lit]} />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', gap: space.sm },
  segments: { flexDirection: 'row', gap: space.xs },
  segment: { flex: 1, height: 8, borderRadius: radius.pill, backgroundColor: colors.onDarkLine },
  lit: { backgroundColor: colors.onDark },
});
