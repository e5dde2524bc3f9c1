import { useFormik } from 'formik';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { object, string } from 'yup';
import { colors, space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useStore } from '../../../hooks/useStore.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { Notice } from '../Notice.jsx';
import { TextField } from '../TextField.jsx';
import { describeLock, describeRefusal } from './wording.js';

const SCHEMA = object({
  id: string().trim().required('Enter your ID or email.'),
  password: string().required('Enter your password.'),
});

export function PasswordForm() {
  const { login } = useServices();
  const refusal = useStore(login, (state) => state.refusal);
  const { remainingMs, triesLeft } = useStore(login.lockout);
  const isLocked = remainingMs > 0;
  const passwordInput = useRef(null);

  const form = useFormik({
    initialValues: { id: '', password: '' },
    validationSchema: SCHEMA,
    async onSubmit(values, { resetForm }) {
      await login.submitPassword(SCHEMA.cast(values));
      if (login.getState().refusal) resetForm({ values: { id: values.id, password: '' } });
    },
  });

  // Errors wait for a first try: one that appeared on blur would move Anonymous from under a finger.
  const field = (name) => ({
    value: form.values[name],
    error: form.submitCount > 0 ? form.errors[name] : undefined,
    readOnly: isLocked,
    onChangeText(text) {
      login.dismissRefusal();
      form.setFieldValue(name, text);
    },
  });

  // Someone who scans during a lock still has to learn that they are not a member.
  const showsLock = isLocked && refusal?.code !== 'not_registered';
  const notice = showsLock
    ? describeLock(remainingMs)
    : refusal && describeRefusal(refusal, triesLeft);

  return (
    <View style={styles.form}>
      <View style={styles.message}>
        {notice ? (
          <Notice tone={showsLock ? 'warning' : 'error'} {...notice} />
        ) : (
          <AppText color={colors.muted} align="center">
            No phone on you? Log in with your ID.
          </AppText>
        )}
      </View>
      <TextField
        label="ID or email"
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
        label="Password"
        icon="lock-closed-outline"
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
        {...field('password')}
      />
      <Button
        large
        label="Log in"
        busy={form.isSubmitting}
        disabled={isLocked}
        onPress={form.submitForm}
        style={styles.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
  // As tall as a notice, so that one arriving moves nothing.
  message: { minHeight: 74, justifyContent: 'center' },
  submit: { marginTop: space.sm },
});
