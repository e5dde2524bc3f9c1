import { Formik } from 'formik';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme.js';
import { Button } from '../Button.jsx';
import { Card } from '../Card.jsx';
import { Header } from '../Header.jsx';
import { Screen } from '../Screen.jsx';
import { Failure } from './Failure.jsx';

/**
 * A screen that is one form. `onSubmit` gets the values as `schema` casts them; if it rejects, the
 * reason shows above the button and the values stay. `onBack` gets them as typed.
 * `top` goes above the form's card. `pinned` and `otherAction` stay in sight with the button.
 */
export function FormScreen({
  title,
  subtitle,
  aside,
  top,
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
        <Screen
          header={
            <View style={styles.column}>
              <Header
                title={title}
                subtitle={subtitle}
                onBack={onBack && (() => isSubmitting || onBack(values))}
              >
                {aside}
              </Header>
            </View>
          }
          footer={
            <View style={styles.column}>
              {pinned}
              {status && <Failure error={status} />}
              <View style={styles.actions}>
                {otherAction}
                <Button
                  label={submitLabel}
                  busy={isSubmitting}
                  disabled={disabled}
                  onPress={() => handleSubmit()}
                  style={styles.submit}
                />
              </View>
            </View>
          }
        >
          <View style={styles.column}>
            {top}
            <Card>{children}</Card>
          </View>
        </Screen>
      )}
    </Formik>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 800, alignSelf: 'center', gap: space.md },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.md },
  submit: { minWidth: 220 },
});
