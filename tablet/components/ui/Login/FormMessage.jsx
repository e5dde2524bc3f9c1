import { StyleSheet, View } from 'react-native';
import { colors } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { useStore } from '../../../hooks/useStore.js';
import { AppText } from '../AppText.jsx';
import { Notice } from '../Notice.jsx';

function noticeFor(refusal, { remainingMs, triesLeft }, { t, describeError }) {
  // Someone who scans during a lock still has to learn that they are not a member.
  if (refusal?.code === 'not_registered') {
    return { title: describeError(refusal), detail: t('login.askAtDesk') };
  }
  if (remainingMs > 0) {
    return {
      tone: 'warning',
      icon: 'lock-closed',
      title: t('login.locked', { seconds: Math.ceil(remainingMs / 1000) }),
      detail: t('login.lockedDetail'),
    };
  }
  if (refusal?.code === 'invalid_credentials') {
    return { title: t('login.wrongPassword'), detail: t('login.triesLeft', { count: triesLeft }) };
  }
  return refusal && { title: t('login.failed'), detail: describeError(refusal) };
}

/** Why the last login failed, or an invitation to try. */
export function FormMessage() {
  const locale = useLocale();
  const { t } = locale;
  const { login } = useServices();
  const refusal = useStore(login, (state) => state.refusal);
  const notice = noticeFor(refusal, useStore(login.lockout), locale);

  return (
    <View style={styles.message}>
      {notice ? (
        <Notice tone="error" {...notice} />
      ) : (
        <AppText color={colors.muted} align="center">
          {t('login.noPhone')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as a notice, so that one arriving moves nothing.
  message: { minHeight: 74, justifyContent: 'center' },
});
