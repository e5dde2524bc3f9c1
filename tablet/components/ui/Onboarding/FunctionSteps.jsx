import { useFormikContext } from 'formik';
import { object } from 'yup';
import { useLocale } from '../../../hooks/useLocale.js';
import { Button } from '../Button.jsx';
import { FormScreen } from '../Technician/FormScreen.jsx';
import { FunctionFields, NEW_FUNCTION } from '../Technician/FunctionFields.jsx';
import { functionSchema } from '../Technician/schemas.js';

export function FirstFunctionStep({ onboarding, answers, frame }) {
  const { t } = useLocale();
  const { firstFunction = NEW_FUNCTION, secondFunction } = answers;
  const schema = object({ firstFunction: functionSchema(t, []) });
  return (
    <FormScreen
      {...frame}
      title={t('onboarding.functions.title')}
      initialValues={{ firstFunction }}
      schema={schema}
      otherAction={!secondFunction && <AddSecond schema={schema} onAdd={onboarding.next} />}
    >
      <FunctionFields path="firstFunction" />
    </FormScreen>
  );
}

function AddSecond({ schema, onAdd }) {
  const { t } = useLocale();
  const { values, submitForm: showErrors } = useFormikContext();
  const add = () =>
    schema.isValidSync(values) ? onAdd({ ...values, secondFunction: NEW_FUNCTION }) : showErrors();
  return <Button kind="secondary" icon="add" label={t('onboarding.functions.add')} onPress={add} />;
}

export function SecondFunctionStep({ onboarding, answers, frame }) {
  const { t } = useLocale();
  const { firstFunction, secondFunction } = answers;
  return (
    <FormScreen
      {...frame}
      title={t('onboarding.functions.second')}
      initialValues={{ secondFunction }}
      schema={object({ secondFunction: functionSchema(t, [firstFunction]) })}
      otherAction={
        <Button
          kind="secondary"
          icon="remove"
          label={t('onboarding.functions.remove')}
          onPress={onboarding.removeSecondFunction}
        />
      }
    >
      <FunctionFields path="secondFunction" first={firstFunction} />
    </FormScreen>
  );
}
