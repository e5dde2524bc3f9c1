import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, space } from '../../constants/theme.js';

/** The page. `header` and `footer` stay put; the rest fills the space and scrolls if it must. */
export function Screen({ header, footer, style, children }) {
  return (
    <SafeAreaView style={styles.page} role="main">
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <View style={styles.header}>{header}</View>}
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, style]}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: { paddingHorizontal: space.lg, paddingTop: space.md },
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.md },
  footer: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
