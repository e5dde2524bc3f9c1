import { UNTOUCHED_SCREEN_MS } from '@gym-station/core/limits';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useKeyboardOpen } from '../../../hooks/useKeyboardOpen.js';
import { useStore } from '../../../hooks/useStore.js';
import { useUntouched } from '../../../hooks/useUntouched.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { Card } from '../Card.jsx';
import { Notice } from '../Notice.jsx';
import { TechnicianLogo } from '../Technician/TechnicianLogo.jsx';
import { PasswordForm } from './PasswordForm.jsx';
import { describeOutage } from './wording.js';

/** The two ways in that need no phone. */
export function LoginCard({ style }) {
  const { login } = useServices();
  const outage = useStore(login, (state) => state.outage);
  const isKeyboardOpen = useKeyboardOpen();
  const closedNotice = outage && describeOutage(outage).notice;

  // A new key is a new form: nothing typed, and the password's eye shut.
  const [formKey, setFormKey] = useState(0);
  useUntouched(UNTOUCHED_SCREEN_MS, () => {
    Keyboard.dismiss();
    setFormKey((key) => key + 1);
  });

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.column}>
        {/* The keyboard takes half of a landscape screen, and the fields need the rest. */}
        {!isKeyboardOpen && <TechnicianLogo />}
        {closedNotice && <Notice {...closedNotice} style={styles.closed} />}
        {/* Hidden, not removed, so that a short outage costs nobody what they typed. */}
        <View style={[styles.form, closedNotice && styles.hidden]}>
          <PasswordForm key={formKey} />
          <View style={styles.divider}>
            <View style={styles.rule} />
            <AppText variant="caption" color={colors.muted}>
              or start at once, with no history
            </AppText>
            <View style={styles.rule} />
          </View>
        </View>
        <Button
          large
          kind={closedNotice ? 'primary' : 'secondary'}
          icon="flash-outline"
          label="Anonymous"
          onPress={login.beginAnonymously}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.dialog, alignItems: 'center', justifyContent: 'center' },
  column: { width: '100%', maxWidth: 480, gap: space.md },
  closed: { marginTop: space.lg },
  form: { gap: space.md },
  hidden: { display: 'none' },
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
});
