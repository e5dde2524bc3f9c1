import { PIN_DIGITS, UNTOUCHED_SCREEN_MS, UNTOUCHED_TECHNICIAN_MS } from '@gym-station/core/limits';
import { useFormikContext } from 'formik';
import { Children, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useUntouched } from '../../../hooks/useUntouched.js';
import { FormField } from '../FormField.jsx';

/** Parts side by side, in equal shares. A short form leaves more room for the keyboard. */
export function FieldRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.share}>{child}</View>)}
    </View>
  );
}

/** A field whose Enter key submits the form. */
export function LastField(props) {
  const { submitForm } = useFormikContext();
  return <FormField enterKeyHint="go" onSubmitEditing={submitForm} {...props} />;
}

export const NO_ADMIN = { email: '', password: '' };

/** The admin's login. The password outlasts neither a failed try nor the admin walking away. */
export function AdminFields() {
  const { t } = useLocale();
  const { status: failure, setFieldValue, setFieldTouched } = useFormikContext();

  function empty(name) {
    setFieldValue(name, '', false);
    setFieldTouched(name, false, false);
  }

  const onFailure = useEffectEvent(() => empty('password'));
  useEffect(() => {
    if (failure) onFailure();
  }, [failure]);
  useUntouched(UNTOUCHED_SCREEN_MS, () => empty('password'));
  useUntouched(UNTOUCHED_TECHNICIAN_MS, () => empty('email'));

  return (
    <FieldRow>
      <FormField
        name="email"
        label={t('technician.adminEmail')}
        icon="mail-outline"
        inputMode="email"
      />
      <LastField
        name="password"
        label={t('technician.adminPassword')}
        icon="lock-closed-outline"
        secret
      />
    </FieldRow>
  );
}

const PIN_INPUT = { icon: 'keypad-outline', inputMode: 'numeric', secret: true };

export function NewPinFields() {
  const { t } = useLocale();
  return (
    <FieldRow>
      <FormField
        name="pin"
        label={t('pin.new')}
        hint={t('pin.digits', PIN_DIGITS)}
        {...PIN_INPUT}
      />
      <LastField name="pinAgain" label={t('pin.repeat')} {...PIN_INPUT} />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  share: { flexGrow: 1, flexBasis: 240 },
});
