import { colors } from '../../../constants/theme.js';
import { AppText } from '../AppText.jsx';
import { FormScreen } from '../Technician/FormScreen.jsx';
import { NewPinFields } from '../Technician/NewPinFields.jsx';
import { newPinSchema } from '../Technician/schemas.js';

export function PinStep({ onboarding, answers, frame }) {
  const { pin = '', pinAgain = '' } = answers;
  return (
    <FormScreen
      {...frame}
      title="Choose a technician PIN"
      initialValues={{ pin, pinAgain }}
      schema={newPinSchema}
      submitLabel="Next"
      onSubmit={onboarding.next}
      onBack={onboarding.back}
    >
      <AppText color={colors.muted}>
        It opens calibration and the Admin menu. To enter it, hold the Gym Station logo.
      </AppText>
      <NewPinFields />
    </FormScreen>
  );
}
