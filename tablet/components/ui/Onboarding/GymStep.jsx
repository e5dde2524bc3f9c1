import { string } from 'yup';
import { useLocale } from '../../../hooks/useLocale.js';
import { SERVER_RULES } from '../../../services/native/serverRules';
import { serverUrlFrom } from '../../../services/station/serverAddress.js';
import { FormField } from '../FormField.jsx';
import { Notice } from '../Notice.jsx';
import { AdminFields, FieldRow } from '../Technician/fields.jsx';
import { FormScreen } from '../Technician/FormScreen.jsx';
import { adminSchema } from '../Technician/schemas.js';
import { Wordmark } from '../Wordmark.jsx';

const gymSchema = (t) =>
  adminSchema(t).shape({
    serverUrl: string().test((typed = '', { createError }) => {
      try {
        return Boolean(serverUrlFrom(typed, SERVER_RULES));
      } catch ({ code }) {
        return createError({ message: t(`technician.problem.${code}`) });
      }
    }),
    gymCode: string().trim().required(t('onboarding.gym.codeMissing')),
  });

export function GymStep({ onboarding, answers, returnReason, frame }) {
  const { t } = useLocale();
  const { serverUrl = SERVER_RULES.initialAddress, gymCode = '', email = '' } = answers;
  const signIn = (values) =>
    onboarding.signIn({ ...values, serverUrl: serverUrlFrom(values.serverUrl, SERVER_RULES) });

  return (
    <FormScreen
      {...frame}
      title={t('onboarding.gym.title')}
      aside={<Wordmark size={32} />}
      initialValues={{ serverUrl, gymCode, email, password: '' }}
      schema={gymSchema(t)}
      onSubmit={signIn}
      onBack={null}
    >
      {returnReason && (
        <Notice title={t('onboarding.gym.timedOut')} detail={t('onboarding.gym.signInAgain')} />
      )}
      <FieldRow>
        <FormField
          name="serverUrl"
          label={t('onboarding.gym.server')}
          icon="globe-outline"
          inputMode="url"
          placeholder={t('onboarding.gym.serverExample')}
        />
        <FormField
          name="gymCode"
          label={t('onboarding.gym.code')}
          icon="business-outline"
          autoCapitalize="characters"
        />
      </FieldRow>
      <AdminFields />
    </FormScreen>
  );
}
