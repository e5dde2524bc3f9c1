import { PIN_DIGITS } from '@gym-station/core/limits';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { colors, radius, space, target } from '../../../constants/theme.js';
import { TouchContext } from '../../../context/TouchContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';

/** Masked PIN entry. It has a cell for every digit allowed, so as not to give the length away. */
export function PinCells({ value, onChange, onSubmit }) {
  const { t } = useLocale();
  const touches = useContext(TouchContext);

  function type(text) {
    touches.report();
    onChange(text.replace(/\D/g, ''));
  }

  return (
    <CodeField
      aria-label={t('pin.label')}
      value={value}
      onChangeText={type}
      onSubmitEditing={onSubmit}
      cellCount={PIN_DIGITS.max}
      inputMode="numeric"
      autoComplete="off"
      autoFocus
      secureTextEntry
      rootStyle={styles.cells}
      renderCell={({ index, symbol, isFocused }) => (
        <View key={index} style={[styles.cell, isFocused && styles.focused]}>
          {symbol !== '' && <View style={styles.dot} />}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cells: { alignSelf: 'center', gap: space.md, marginVertical: space.md },
  cell: {
    width: target.large,
    height: target.large,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.field,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.line,
  },
  focused: { borderColor: colors.blue },
  dot: { width: 18, height: 18, borderRadius: radius.pill, backgroundColor: colors.ink },
});
