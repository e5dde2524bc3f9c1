import { FUNCTIONS_PER_MACHINE } from '@gym-station/core/limits';
import { useField, useFormikContext } from 'formik';
import { StyleSheet, View } from 'react-native';
import { array, object } from 'yup';
import { space } from '../../../constants/theme.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { Notice } from '../Notice.jsx';
import { FormScreen } from '../Technician/FormScreen.jsx';
import { FunctionFields, NEW_FUNCTION } from '../Technician/FunctionFields.jsx';
import { functionSchema } from '../Technician/schemas.js';

const schema = object({ functions: array(functionSchema) });
const TITLES = ['First function', 'Second function'];

export function FunctionsStep({ onboarding, answers, subtitle }) {
  const { functions = [NEW_FUNCTION] } = answers;
  return (
    <FormScreen
      title="What does it train?"
      subtitle={subtitle}
      initialValues={{ functions }}
      schema={schema}
      pinned={<Incomplete />}
      submitLabel="Next"
      onSubmit={onboarding.next}
      onBack={onboarding.back}
    >
      <Functions />
    </FormScreen>
  );
}

/** Two functions do not fit on the screen, so a field's own error may be out of sight. */
function Incomplete() {
  const { errors, submitCount } = useFormikContext();
  const index = TITLES.findIndex((_, each) => errors.functions?.[each]);
  if (submitCount === 0 || index < 0) return null;
  return <Notice tone="warning" title={`${TITLES[index]}: something is missing`} />;
}

function Functions() {
  const [{ value: functions }, , { setValue }] = useField('functions');
  const [first] = functions;
  const hasRoom = functions.length < FUNCTIONS_PER_MACHINE.max;
  return (
    <View style={styles.functions}>
      {functions.map((_, index) => (
        <View key={TITLES[index]} role="group" aria-label={TITLES[index]} style={styles.fields}>
          {!hasRoom && <AppText variant="heading">{TITLES[index]}</AppText>}
          <FunctionFields path={`functions.${index}`} first={index > 0 && first} />
        </View>
      ))}
      <Button
        kind="secondary"
        icon={hasRoom ? 'add' : 'remove'}
        label={hasRoom ? 'Add a second function' : 'Remove the second function'}
        onPress={() => setValue(hasRoom ? [first, NEW_FUNCTION] : [first])}
        style={styles.toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  functions: { gap: space.xl },
  fields: { gap: space.md },
  toggle: { alignSelf: 'flex-start' },
});
