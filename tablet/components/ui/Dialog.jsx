import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme.js';
import { useLocale } from '../../hooks/useLocale.js';
import { AppText } from './AppText.jsx';
import { Button } from './Button.jsx';
import { Card } from './Card.jsx';
import { Guarded } from './Guarded.jsx';

const ShowDialogContext = createContext(null);

/** Draws a screen's dialog over it. iOS can crash when a screen is replaced under a `Modal`. */
export function DialogHost({ children }) {
  const [dialog, showDialog] = useState(null);
  return (
    <Guarded step={dialog !== null}>
      <ShowDialogContext value={showDialog}>{children}</ShowDialogContext>
      {dialog && <Question {...dialog} />}
    </Guarded>
  );
}

/**
 * Asks before something that cannot be undone. Render it only while the question stands.
 * Its answers are Cancel, any buttons given as children, and `confirmLabel` if there is one.
 */
export function Dialog(props) {
  const showDialog = useContext(ShowDialogContext);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    showDialog(props);
    return () => showDialog(null);
  }, [props, showDialog]);
  return null;
}

function Question({ title, message, confirmLabel, onConfirm, onCancel, children }) {
  const { t } = useLocale();
  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.scrim}>
      <Card title={title} style={styles.dialog}>
        <AppText color={colors.muted}>{message}</AppText>
        <View style={styles.actions}>
          <Button kind="secondary" label={t('common.cancel')} onPress={onCancel} />
          {children}
          {confirmLabel && <Button kind="danger" label={confirmLabel} onPress={onConfirm} />}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colors.scrim,
  },
  dialog: { width: '100%', maxWidth: 640, borderRadius: radius.dialog, padding: space.xl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.md },
});
