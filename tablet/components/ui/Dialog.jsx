import { Modal, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Button } from './Button.jsx';
import { Card } from './Card.jsx';

/** Asks before something that cannot be undone. Render it only while the question stands. */
export function Dialog({ title, message, confirmLabel, onConfirm, onCancel }) {
  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <Card title={title} style={styles.dialog}>
          <AppText color={colors.muted}>{message}</AppText>
          <View style={styles.actions}>
            <Button kind="secondary" label="Cancel" onPress={onCancel} />
            <Button kind="danger" label={confirmLabel} onPress={onConfirm} />
          </View>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colors.scrim,
  },
  dialog: { width: '100%', maxWidth: 560, borderRadius: radius.dialog, padding: space.xl },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.md },
});
