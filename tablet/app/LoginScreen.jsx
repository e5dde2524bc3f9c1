import { UNTOUCHED_SCREEN_MS } from '@gym-station/core/limits';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { LoginCard } from '../components/ui/Login/LoginCard.jsx';
import { ScanPanel } from '../components/ui/Login/ScanPanel.jsx';
import { Screen } from '../components/ui/Screen.jsx';
import { space } from '../constants/theme.js';
import { useServices } from '../context/ServicesContext.jsx';
import { useKeyboardOpen } from '../hooks/useKeyboardOpen.js';
import { useLayout } from '../hooks/useLayout.js';
import { useUntouched } from '../hooks/useUntouched.js';

export function LoginScreen() {
  const { login, locale } = useServices();
  const { isPortrait } = useLayout();
  const isKeyboardOpen = useKeyboardOpen();

  useEffect(() => {
    login.open();
    return login.close;
  }, [login]);

  // Whoever was here has left. A new key is a new form: nothing typed, and the password's eye shut.
  const [formKey, setFormKey] = useState(0);
  useUntouched(UNTOUCHED_SCREEN_MS, () => {
    Keyboard.dismiss();
    locale.choose(null);
    setFormKey((key) => key + 1);
  });

  // In portrait the form comes first, so that the keyboard opens over the code and not over it.
  // The page scrolls only under a keyboard; otherwise its parts share the screen's height.
  return (
    <Screen style={!isKeyboardOpen && styles.share}>
      <View style={[styles.ways, isPortrait ? styles.stacked : styles.sideBySide]}>
        <ScanPanel style={isPortrait ? styles.grow : styles.share} />
        <LoginCard
          formKey={formKey}
          hasLogo={!isKeyboardOpen}
          style={isPortrait ? styles.shrink : styles.share}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  ways: { flexGrow: 1, flexShrink: 1, gap: space.md },
  sideBySide: { flexDirection: 'row' },
  stacked: { flexDirection: 'column-reverse' },
  share: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
});
