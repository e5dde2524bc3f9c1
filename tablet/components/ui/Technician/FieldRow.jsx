import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme.js';

/** Parts side by side, in equal shares. A short form leaves more room for the keyboard. */
export function FieldRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={styles.share}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  share: { flexGrow: 1, flexBasis: 240 },
});
