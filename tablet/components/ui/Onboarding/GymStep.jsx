import { string } from 'yup';
import { SERVER_RULES } from '../../../services/native/serverRules';
import { serverUrlFrom } from '../../../services/station/serverAddress.js';
import { FormField } from '../FormField.jsx';
import { Notice } from '../Notice.jsx';
import { AdminFields } from '../Technician/AdminFields.jsx';
import { FieldRow } from '../Technician/FieldRow.jsx';
import { FormScreen } from '../Technician/FormScreen.jsx';
import { adminSchema } from '../Technician/schemas.js';
import { Wordmark } from '../Wordmark.jsx';

const schema = adminSchema.shape({
  serverUrl: string().test((typed = '', { createError }) => {
    try {
      return Boolean(serverUrlFrom(typed, SERVER_RULES));
    } catch ({ message }) {
      return createError({ message });
    }
  }),
  gymCode: string().trim().required('Enter the gym’s code.'),
});

export function GymStep({ onboarding, answers, hasTimedOut, frame }) {
  const { serverUrl = SERVER_RULES.initialAddress, gymCode = '', email = '' } = answers;
  const signIn = (values) =>
    onboarding.signIn({ ...values, serverUrl: serverUrlFrom(values.serverUrl, SERVER_RULES) });

  return (
    <FormScreen
      {...frame}
      title="Sign in to your gym"
      aside={<Wordmark size={32} />}
      initialValues={{ serverUrl, gymCode, email, password: '' }}
      schema={schema}
      submitLabel="Next"
      onSubmit={signIn}
    >
      {hasTimedOut && (
        <Notice
          title="You were signed out while the tablet was left alone"
          detail="Sign in again. Your other answers are kept."
        />
      )}
      <FieldRow>
        <FormField
          name="serverUrl"
          label="Server address"
          icon="globe-outline"
          inputMode="url"
          placeholder="gym.example.com"
        />
        <FormField
          name="gymCode"
          label="Gym code"
          icon="business-outline"
          autoCapitalize="characters"
        />
      </FieldRow>
      <AdminFields />
    </FormScreen>
  );
}
