import { EMAIL_LENGTH, PASSWORD_LENGTH } from '@gym-station/core/limits';
import { useFormik } from 'formik';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { object, string } from 'yup';
import { space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { useStore } from '../../../hooks/useStore.js';
import { Button } from '../Button.jsx';
import { TextField } from '../TextField.jsx';
import { FormMessage } from './FormMessage.jsx';

export const FORM_GAP_DP = space.md - space.xs;

const SCHEMA = object({
  id: string().trim().required('login.idMissing').max(EMAIL_LENGTH.max, 'login.tooLong'),
  password: string().required('login.passwordMissing').max(PASSWORD_LENGTH.max, 'login.tooLong'),
});

/** A password leaves the form as it is sent, or hidden: its owner may not wait for what follows. */
export function PasswordForm({ isHidden }) {
  const { t } = useLocale();
  const { login } = useServices();
  const isLocked = useStore(login.lockout, ({ remainingMs }) => remainingMs > 0);
  const passwordInput = useRef(null);

  const form = useFormik({
    initialValues: { id: '', password: '' },
    validationSchema: SCHEMA,
    onSubmit(values, { resetForm }) {
      resetForm({ values: { id: values.id, password: '' }, isSubmitting: true });
      return login.submitPassword(SCHEMA.cast(values));
    },
  });

  const { setFieldValue } = form;
  useEffect(() => {
    if (isHidden) setFieldValue('password', '', false);
  }, [isHidden, setFieldValue]);

  // Errors wait for a first try: one that appeared on blur would move Anonymous from under a finger.
  const field = (name) => ({
    value: form.values[name],
    error: form.submitCount > 0 && form.errors[name] ? t(form.errors[name]) : undefined,
    readOnly: isLocked,
    onChangeText(text) {
      login.dismissRefusal();
      setFieldValue(name, text);
    },
  });

  return (
    <View style={styles.form}>
      <FormMessage />
      <TextField
        label={t('login.id')}
        icon="person-outline"
        inputMode="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current.focus()}
        {...field('id')}
      />
      <TextField
        ref={passwordInput}
        secret
        label={t('login.password')}
        icon="lock-closed-outline"
        enterKeyHint="go"
        onSubmitEditing={form.isSubmitting ? undefined : form.submitForm}
        {...field('password')}
      />
      <Button
        large
        label={t('login.logIn')}
        busy={form.isSubmitting}
        disabled={isLocked}
        onPress={form.submitForm}
        style={styles.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: FORM_GAP_DP },
  submit: { marginTop: space.xs },
});
