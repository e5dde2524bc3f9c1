import { FUNCTIONS_PER_MACHINE } from '@gym-station/core/limits';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { array, object } from 'yup';
import { space } from '../../../constants/theme.js';
import { Button } from '../Button.jsx';
import { ChoiceGroup } from '../ChoiceGroup.jsx';
import { Notice } from '../Notice.jsx';
import { FormScreen } from '../Technician/FormScreen.jsx';
import { FunctionFields, NEW_FUNCTION } from '../Technician/FunctionFields.jsx';
import { functionSchema } from '../Technician/schemas.js';

const schema = object({ functions: array(functionSchema) });
const TITLES = ['First function', 'Second function'];
const TABS = TITLES.map((label, value) => ({ label, value }));

/** Two functions do not fit on the screen, so it shows one at a time. */
export function FunctionsStep({ onboarding, answers, frame }) {
  const { functions = [NEW_FUNCTION] } = answers;
  const [shown, setShown] = useState(0);
  return (
    <FormScreen
      {...frame}
      title="What does it train?"
      initialValues={{ functions }}
      schema={schema}
      pinned={<HiddenError shown={shown} />}
      otherAction={<AddOrRemove onShow={setShown} />}
      submitLabel="Next"
      onSubmit={onboarding.next}
      onBack={onboarding.back}
    >
      <ShownFunction shown={shown} onShow={setShown} />
    </FormScreen>
  );
}

function ShownFunction({ shown, onShow }) {
  const { functions } = useFormikContext().values;
  return (
    <>
      {functions.length > 1 && <ChoiceGroup options={TABS} value={shown} onChange={onShow} />}
      <View key={shown} role="group" aria-label={TITLES[shown]} style={styles.fields}>
        <FunctionFields path={`functions.${shown}`} first={shown > 0 && functions[0]} />
      </View>
    </>
  );
}

function HiddenError({ shown }) {
  const { errors, submitCount } = useFormikContext();
  const title = TITLES.find((_, index) => index !== shown && errors.functions?.[index]);
  if (submitCount === 0 || !title) return null;
  return <Notice tone="warning" title={`${title}: something is missing`} />;
}

function AddOrRemove({ onShow }) {
  const { values, setValues } = useFormikContext();
  const [first] = values.functions;
  const hasRoom = values.functions.length < FUNCTIONS_PER_MACHINE.max;

  function toggle() {
    const functions = hasRoom ? [first, NEW_FUNCTION] : [first];
    setValues({ functions });
    onShow(functions.length - 1);
  }

  return (
    <Button
      kind="secondary"
      icon={hasRoom ? 'add' : 'remove'}
      label={hasRoom ? 'Add a second function' : 'Remove the second function'}
      onPress={toggle}
    />
  );
}

const styles = StyleSheet.create({ fields: { gap: space.md } });
