import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLayout } from '../../../hooks/useLayout.js';
import { useStore } from '../../../hooks/useStore.js';
import { AppText } from '../AppText.jsx';
import { GradientPanel } from '../GradientPanel.jsx';
import { Icon } from '../Icon.jsx';
import { PlateRings } from '../PlateRings.jsx';
import { QrTile } from './QrTile.jsx';
import { describeOutage } from './wording.js';

const LONG_NAME = 26;

const INVITATION = {
  title: 'Scan to log in',
  detail: 'Use your gym app or your phone’s camera, and every rep goes to your history.',
};

/** The station's face: which machine this is, and the quickest way in. */
export function ScanPanel({ style }) {
  const { login, station } = useServices();
  const qrText = useStore(login, (state) => state.qrText);
  const outage = useStore(login, (state) => state.outage);
  const { config, machine } = useStore(station);
  const { isPortrait, isCompact } = useLayout();
  const { title, detail, icon } = outage ? describeOutage(outage) : INVITATION;
  const align = isPortrait ? 'left' : 'center';

  return (
    <GradientPanel style={[styles.panel, style]}>
      <View style={styles.station}>
        <View style={styles.gym}>
          <Icon name="location" size={20} color={colors.onDark} />
          <AppText variant="heading" color={colors.onDark} numberOfLines={1} style={styles.shrink}>
            {config?.gymName}
          </AppText>
        </View>
        <AppText
          variant={
            machine?.name.length > LONG_NAME || (isCompact && !isPortrait) ? 'title' : 'figure'
          }
          role="heading"
          aria-level={1}
          color={colors.onDark}
          numberOfLines={2}
        >
          {machine?.name}
        </AppText>
      </View>
      <View style={[styles.scan, isPortrait && styles.scanInRow]}>
        <View style={styles.code}>
          <PlateRings />
          <QrTile text={qrText} outageIcon={icon} />
        </View>
        <View style={[styles.words, isPortrait && styles.wordsInRow]}>
          <AppText
            variant="title"
            role="heading"
            aria-level={2}
            color={colors.onDark}
            align={align}
          >
            {title}
          </AppText>
          <AppText color={colors.onDark} align={align}>
            {detail}
          </AppText>
        </View>
      </View>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.dialog, padding: space.xl, gap: space.lg, overflow: 'hidden' },
  station: { gap: space.xs, zIndex: 1 },
  gym: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shrink: { flexShrink: 1 },
  scan: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl },
  scanInRow: { flexDirection: 'row' },
  code: { alignItems: 'center', justifyContent: 'center' },
  words: { gap: space.sm, maxWidth: 420 },
  wordsInRow: { flex: 1 },
});
