import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoginCard } from '../components/ui/Login/LoginCard.jsx';
import { ScanPanel } from '../components/ui/Login/ScanPanel.jsx';
import { Screen } from '../components/ui/Screen.jsx';
import { space } from '../constants/theme.js';
import { useServices } from '../context/ServicesContext.jsx';
import { useLayout } from '../hooks/useLayout.js';

export function LoginScreen() {
  const { login } = useServices();
  const { isPortrait } = useLayout();

  useEffect(() => {
    login.open();
    return login.close;
  }, [login]);

  // In portrait the form comes first, so that the keyboard opens over the code and not over it.
  return (
    <Screen style={styles.page}>
      <View style={[styles.ways, isPortrait ? styles.stacked : styles.sideBySide]}>
        <ScanPanel style={isPortrait ? styles.fill : styles.half} />
        <LoginCard style={!isPortrait && styles.half} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingVertical: space.lg },
  ways: { flexGrow: 1, gap: space.lg },
  sideBySide: { flexDirection: 'row' },
  stacked: { flexDirection: 'column-reverse' },
  half: { flex: 1 },
  fill: { flexGrow: 1 },
});
