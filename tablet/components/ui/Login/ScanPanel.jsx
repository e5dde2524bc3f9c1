import { Platform, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useStore } from '../../../hooks/useStore.js';
import { AppText } from '../AppText.jsx';
import { GradientPanel } from '../GradientPanel.jsx';
import { Icon } from '../Icon.jsx';
import { LanguageSwitch } from './LanguageSwitch.jsx';
import { QrTile } from './QrTile.jsx';

const LONG_NAME = 26;

const OUTAGE_ICONS = {
  offline: 'cloud-offline-outline',
  tablet_revoked: 'unlink-outline',
  busy: 'hourglass-outline',
};

function codeStatusOf({ outage }) {
  if (!outage) return 'shown';
  return outage.code in OUTAGE_ICONS ? outage.code : 'busy';
}

// Waiting does not cure this one, so whoever passes must learn what it is.
const isUntrusted = ({ outage }) => outage?.cause === 'untrusted_certificate';

/** The station's face: which machine this is, and the quickest way in. */
export function ScanPanel({ style }) {
  const { t } = useLocale();
  const { login, station } = useServices();
  const qrText = useStore(login, (state) => state.qrText);
  const codeStatus = useStore(login, codeStatusOf);
  const isServerUntrusted = useStore(login, isUntrusted);
  const machine = useStore(station, (state) => state.machine);
  const { isPortrait, isCompact } = useLayout();
  const align = isPortrait ? 'left' : 'center';
  const isNameTight = machine?.name.length > LONG_NAME || (isCompact && !isPortrait);
  const code = <QrTile text={qrText} outageIcon={OUTAGE_ICONS[codeStatus]} />;

  return (
    <GradientPanel style={[styles.panel, style]}>
      <View style={styles.station}>
        <View style={styles.gym}>
          <Icon name="location" size={20} color={colors.onDark} />
          <AppText variant="heading" color={colors.onDark} numberOfLines={1} style={styles.shrink}>
            {machine?.gym.name}
          </AppText>
        </View>
        <AppText
          variant={isNameTight ? 'title' : 'figure'}
          role="heading"
          aria-level={1}
          color={colors.onDark}
          numberOfLines={2}
        >
          {machine?.name}
        </AppText>
      </View>
      <View style={[styles.scan, isPortrait && styles.scanInRow]}>
        {isPortrait ? <View style={styles.codeColumn}>{code}</View> : code}
        <View style={[styles.words, isPortrait && styles.wordsInRow]}>
          <AppText
            variant="title"
            role="heading"
            aria-level={2}
            color={colors.onDark}
            align={align}
          >
            {t(`login.code.title.${codeStatus}`)}
          </AppText>
          <AppText color={colors.onDark} align={align}>
            {isServerUntrusted
              ? t('errors.untrusted_certificate')
              : t(`login.code.detail.${codeStatus}`)}
          </AppText>
        </View>
      </View>
      <LanguageSwitch />
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: radius.dialog,
    padding: space.lg,
    gap: space.md,
    // A browser scrolls hidden overflow, which the rings make, to bring a control into view.
    overflow: Platform.select({ web: 'clip', default: 'hidden' }),
  },
  station: { gap: space.xs, zIndex: 1 },
  gym: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shrink: { flexShrink: 1 },
  scan: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  scanInRow: { flexDirection: 'row', gap: space.xl },
  codeColumn: { alignSelf: 'stretch', justifyContent: 'center' },
  words: { gap: space.xs, maxWidth: 440 },
  wordsInRow: { flex: 1 },
});
