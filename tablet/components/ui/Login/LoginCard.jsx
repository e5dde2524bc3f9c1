import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { useStore } from '../../../hooks/useStore.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { Card } from '../Card.jsx';
import { Notice } from '../Notice.jsx';
import { TechnicianLogo } from '../Technician/TechnicianLogo.jsx';
import { FORM_GAP_DP, PasswordForm } from './PasswordForm.jsx';

// The outages that close the password form too.
const CLOSED_TONES = { offline: 'warning', tablet_revoked: 'error' };

/** The two ways in that need no phone. Anonymous stays in view, however tall the form grows. */
export function LoginCard({ formKey, hasLogo, style }) {
  const { t } = useLocale();
  const { login } = useServices();
  const outageCode = useStore(login, ({ outage }) => outage?.code);
  const isClosed = outageCode in CLOSED_TONES;

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.column}>
        <ScrollView
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.spaced}
        >
          {hasLogo && <TechnicianLogo />}
          {isClosed && (
            <Notice
              tone={CLOSED_TONES[outageCode]}
              title={t(`login.closed.title.${outageCode}`)}
              detail={t(`login.closed.detail.${outageCode}`)}
              style={styles.closed}
            />
          )}
          {/* Hidden, not removed, so that a short outage costs nobody the ID that they typed. */}
          <View style={[styles.spaced, isClosed && styles.hidden]}>
            <PasswordForm key={formKey} isHidden={isClosed} />
            <View style={styles.divider}>
              <View style={styles.rule} />
              <AppText variant="caption" color={colors.muted} style={styles.shrink}>
                {t('login.orAnonymous')}
              </AppText>
              <View style={styles.rule} />
            </View>
          </View>
        </ScrollView>
        <Button
          large
          kind={isClosed ? 'primary' : 'secondary'}
          icon="flash-outline"
          label={t('login.anonymous')}
          onPress={login.beginAnonymously}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.dialog,
    paddingVertical: space.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  column: { width: '100%', maxWidth: 480, flexShrink: 1, gap: FORM_GAP_DP },
  scroller: { flexGrow: 0 },
  spaced: { gap: FORM_GAP_DP },
  closed: { marginTop: space.lg },
  hidden: { display: 'none' },
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
  shrink: { flexShrink: 1 },
});
