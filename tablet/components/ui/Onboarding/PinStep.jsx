import { colors } from '../../../constants/theme.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { AppText } from '../AppText.jsx';
import { NewPinFields } from '../Technician/fields.jsx';
import { FormScreen } from '../Technician/FormScreen.jsx';
import { newPinSchema } from '../Technician/schemas.js';

export function PinStep({ answers, frame }) {
  const { t } = useLocale();
  const { pin = '', pinAgain = '' } = answers;
  return (
    <FormScreen
      {...frame}
      title={t('onboarding.pin.title')}
      initialValues={{ pin, pinAgain }}
      schema={newPinSchema(t)}
    >
      <AppText color={colors.muted}>{t('onboarding.pin.purpose')}</AppText>
      <NewPinFields />
    </FormScreen>
  );
}
