import { StyleSheet, View } from 'react-native';
import { useSize } from '../../hooks/useSize.js';

// The least room in which every screen shows whole.
const LANDSCAPE_DP = { width: 976, height: 768 };
const PORTRAIT_DP = { width: 800, height: 1240 };

/** Lays the app out whichever way up needs less shrinking. */
function fit({ width, height }) {
  const scaleFor = (least) => Math.min(1, width / least.width, height / least.height);
  const isPortrait = height > width && scaleFor(PORTRAIT_DP) >= scaleFor(LANDSCAPE_DP);
  const scale = scaleFor(isPortrait ? PORTRAIT_DP : LANDSCAPE_DP);
  return {
    width: width / scale,
    height: (isPortrait ? height : Math.min(width, height)) / scale,
    transform: [{ scale }],
  };
}

/** Shrinks the app to the room that the drawer leaves, so that it always has a tablet's. */
export function TabletFrame({ children }) {
  const [size, onLayout] = useSize();
  return (
    <View style={styles.frame} onLayout={onLayout}>
      {size && <View style={[styles.tablet, fit(size)]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  tablet: { position: 'absolute' },
});
