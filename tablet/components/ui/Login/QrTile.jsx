import { ActivityIndicator, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, radius } from '../../../constants/theme.js';
import { Icon } from '../Icon.jsx';

const TILE_DP = 340;
// Scanners need a blank margin around a code, about four of its modules wide.
const CODE_DP = 284;

/** The code, or the same square holding why there is none, so that the screen never jumps. */
export function QrTile({ text, outageIcon }) {
  if (text) {
    return (
      <View role="img" aria-label="QR code to log in" style={[styles.tile, styles.paper]}>
        <QRCode value={text} size={CODE_DP} color={colors.night} backgroundColor={colors.card} />
      </View>
    );
  }
  return (
    <View style={[styles.tile, styles.empty]}>
      {outageIcon ? (
        <Icon name={outageIcon} size={120} color={colors.onDark} />
      ) : (
        <ActivityIndicator size="large" color={colors.onDark} aria-label="Getting a code" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_DP,
    height: TILE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.dialog,
  },
  paper: { backgroundColor: colors.card },
  empty: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.onDarkLine },
});
