import { createContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const LayoutContext = createContext(null);

const COMPACT_BELOW_DP = 1100;

/** Measures the app itself, since the demo's drawer takes part of the window. */
export function LayoutProvider({ children }) {
  const [layout, setLayout] = useState(null);

  function measure({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // The keyboard changes only the height, and must not rearrange the form being typed in.
    setLayout((last) =>
      last?.width === width
        ? last
        : { width, isPortrait: height > width, isCompact: width < COMPACT_BELOW_DP },
    );
  }

  return (
    <View style={styles.fill} onLayout={measure}>
      {layout && <LayoutContext value={layout}>{children}</LayoutContext>}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
