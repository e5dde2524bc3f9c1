import { Formik } from 'formik';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme.js';
import { Button } from '../Button.jsx';
import { Card } from '../Card.jsx';
import { Header } from '../Header.jsx';
import { Screen } from '../Screen.jsx';
import { Failure } from './Failure.jsx';

/**
 * A screen that is one form. `onSubmit` gets the values as `schema` casts them; if it rejects, the
 * reason shows above the button and the values stay. `onBack` gets them as typed.
 * `pinned` and `otherAction` stay in sight with the button.
 */
export function FormScreen({
  title,
  subtitle,
  aside,
  pinned,
  initialValues = {},
  schema,
  submitLabel,
  onSubmit,
  onBack,
  otherAction,
  disabled,
  children,
}) {
  async function submit(values, { setStatus }) {
    setStatus(null);
    try {
      await onSubmit(schema ? schema.cast(values) : values);
    } catch (error) {
      setStatus(error);
    }
  }

  return (
    <Formik initialValues={initialValues} validationSchema={schema} onSubmit={submit}>
      {({ values, status, isSubmitting, handleSubmit }) => (
        <Screen style={styles.page}>
          <View style={styles.column}>
            <Header
              title={title}
              subtitle={subtitle}
              onBack={onBack && (() => isSubmitting || onBack(values))}
            >
              {aside}
            </Header>
            <Card style={styles.card}>
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.fields}
              >
                {children}
              </ScrollView>
              {pinned}
              {status && <Failure error={status} />}
              <View style={styles.actions}>
                {otherAction}
                <Button
                  label={submitLabel}
                  busy={isSubmitting}
                  disabled={disabled}
                  onPress={() => {
                    // The keyboard would hide the fields that an error points at.
                    Keyboard.dismiss();
                    handleSubmit();
                  }}
                  style={styles.submit}
                />
              </View>
            </Card>
          </View>
        </Screen>
      )}
    </Formik>
  );
}

// The card shrinks to the space that the keyboard leaves, and only its fields scroll.
const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  column: { flexShrink: 1, width: '100%', maxWidth: 840, gap: space.md },
  card: { flexShrink: 1 },
  fields: { gap: space.md },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.md },
  submit: { minWidth: 220 },
});
