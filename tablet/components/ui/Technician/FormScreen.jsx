import { Formik } from 'formik';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useOneAtATime } from '../../../hooks/useOneAtATime.js';
import { Button } from '../Button.jsx';
import { Card } from '../Card.jsx';
import { Guarded } from '../Guarded.jsx';
import { Header } from '../Header.jsx';
import { Screen } from '../Screen.jsx';
import { Failure } from './Failure.jsx';
import { StepRail } from './StepRail.jsx';

/**
 * A screen that is one form. `onSubmit` gets the values as `schema` casts them; if it rejects, the
 * reason shows above the button and the values stay. `onBack` gets them as typed.
 * `pinned` and `otherAction` stay in sight with the button. One step of many has a `progress`.
 * With `hasList`, the list scrolls and the fields above it stay put.
 */
export function FormScreen({
  title,
  subtitle,
  aside,
  progress,
  pinned,
  initialValues = {},
  schema,
  submitLabel,
  onSubmit,
  onBack,
  otherAction,
  disabled,
  hasList,
  children,
}) {
  const { isPortrait } = useLayout();
  const isBesideRail = progress && !isPortrait;

  const submit = useOneAtATime(async (values, { setStatus }) => {
    setStatus(null);
    try {
      await onSubmit(schema ? schema.cast(values) : values);
    } catch (error) {
      setStatus(error);
    }
  });

  return (
    <Formik initialValues={initialValues} validationSchema={schema} onSubmit={submit}>
      {({ values, status, isSubmitting, submitForm }) => (
        <Guarded>
          <Screen style={[styles.page, !progress && styles.centred, isBesideRail && styles.row]}>
            {progress && <StepRail {...progress} />}
            <View style={[styles.column, !progress && styles.narrow, isBesideRail && styles.fill]}>
              <Header
                title={title}
                subtitle={subtitle}
                onBack={onBack && (() => isSubmitting || onBack(values))}
              >
                {aside}
              </Header>
              <Card style={[styles.shrinking, isBesideRail && styles.fill]}>
                <Fields hasList={hasList}>{children}</Fields>
                {pinned}
                {status && <Failure error={status} />}
                <View style={styles.actions}>
                  <View style={styles.shrinking}>{otherAction}</View>
                  <Button
                    label={submitLabel}
                    busy={isSubmitting}
                    disabled={disabled}
                    onPress={() => {
                      // The keyboard would hide the fields that an error points at.
                      Keyboard.dismiss();
                      return submitForm();
                    }}
                    style={styles.submit}
                  />
                </View>
              </Card>
            </View>
          </Screen>
        </Guarded>
      )}
    </Formik>
  );
}

function Fields({ hasList, children }) {
  if (hasList) return <View style={[styles.fields, styles.shrinking]}>{children}</View>;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fields}
    >
      {children}
    </ScrollView>
  );
}

// The card shrinks to the space that the keyboard leaves, and only its fields scroll.
const styles = StyleSheet.create({
  page: { flex: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row' },
  column: { flexShrink: 1, gap: space.md },
  narrow: { width: '100%', maxWidth: 840 },
  fill: { flex: 1 },
  shrinking: { flexShrink: 1 },
  fields: { flexGrow: 1, gap: space.md },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.md },
  submit: { minWidth: 220 },
});
