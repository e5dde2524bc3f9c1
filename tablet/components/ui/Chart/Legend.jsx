import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors, space } from '../../../constants/theme.js';
import { AppText } from '../AppText.jsx';

/** Each entry is a `label` and the SVG `stroke` props of its series. */
export function Legend({ entries }) {
  return (
    <View style={styles.legend}>
      {entries.map(({ label, stroke }) => (
        <View key={label} style={styles.entry}>
          <Svg width={28} height={16} aria-hidden>
            <Line x1={2} x2={26} y1={8} y2={8} {...stroke} />
          </Svg>
          <AppText variant="label" color={colors.muted}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
