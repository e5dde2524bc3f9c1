import { ActivityIndicator, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, radius } from '../../../constants/theme.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useSize } from '../../../hooks/useSize.js';
import { Icon } from '../Icon.jsx';
import { PlateRings } from '../PlateRings.jsx';

const TILE_DP = { min: 220, max: 340 };
// Scanners need a blank margin around a code, about four of its modules wide.
const CODE_SHARE = 0.84;

/**
 * The code, as large as there is room for, or the same square holding why there is none, so that
 * the screen never jumps.
 */
export function QrTile({ text, outageIcon }) {
  const { t } = useLocale();
  const [room, measure] = useSize();
  const sideDp = room?.height || TILE_DP.min;
  const square = [styles.centred, styles.tile, { width: sideDp, height: sideDp }];

  return (
    <View style={[styles.centred, styles.room]} onLayout={measure}>
      <PlateRings />
      {text ? (
        <View role="img" aria-label={t('login.qrCode')} style={[square, styles.paper]}>
          <QRCode
            value={text}
            size={Math.round(sideDp * CODE_SHARE)}
            color={colors.night}
            backgroundColor={colors.card}
          />
        </View>
      ) : (
        <View style={[square, styles.empty]}>
          {outageIcon ? (
            <Icon name={outageIcon} size={120} color={colors.onDark} />
          ) : (
            <ActivityIndicator
              size="large"
              color={colors.onDark}
              aria-label={t('login.gettingCode')}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  room: {
    flexGrow: 1,
    width: TILE_DP.max,
    minHeight: TILE_DP.min,
    maxHeight: TILE_DP.max,
  },
  tile: { position: 'absolute', borderRadius: radius.dialog },
  paper: { backgroundColor: colors.card },
  empty: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.onDarkLine },
});
