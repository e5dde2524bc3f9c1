import { PIN_LOCKOUT } from '@gym-station/core/limits';
import { useField, useFormikContext } from 'formik';
import { colors } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useStore } from '../../../hooks/useStore.js';
import { formatMinutes } from '../../../utils/format.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { Notice } from '../Notice.jsx';
import { FormScreen } from '../Technician/FormScreen.jsx';
import { pinSchema } from '../Technician/schemas.js';
import { PinCells } from './PinCells.jsx';

export function PinPad({ onForgotten }) {
  const { technician } = useServices();
  const { remainingMs, triesLeft } = useStore(technician.lockout);
  const isLocked = remainingMs > 0;

  return (
    // A wrong entry uses up a try, and so gets a new, empty form.
    <FormScreen
      key={triesLeft}
      title="Technician PIN"
      subtitle="For calibration and the Admin menu"
      initialValues={{ pin: '' }}
      schema={pinSchema}
      submitLabel="Unlock"
      disabled={isLocked}
      onSubmit={({ pin }) => technician.unlock(pin)}
      onBack={technician.close}
      otherAction={<Button kind="quiet" label="Forgot the PIN?" onPress={onForgotten} />}
    >
      {isLocked ? (
        <Notice
          tone="warning"
          icon="lock-closed"
          title={`Locked. Try again in ${formatMinutes(remainingMs)}`}
          detail="Too many wrong entries. The gym’s admin can set a new PIN now."
        />
      ) : (
        <PinEntry triesLeft={triesLeft} />
      )}
    </FormScreen>
  );
}

function PinEntry({ triesLeft }) {
  const [{ value }, { error, touched }, { setValue }] = useField('pin');
  const { handleSubmit } = useFormikContext();
  const problem = touched && error ? error : wrongPinWarning(triesLeft);
  return (
    <>
      <PinCells value={value} onChange={setValue} onSubmit={() => handleSubmit()} />
      {problem && (
        <AppText variant="strong" role="alert" align="center" color={colors.coralDeep}>
          {problem}
        </AppText>
      )}
    </>
  );
}

function wrongPinWarning(triesLeft) {
  if (triesLeft === PIN_LOCKOUT.failures) return null;
  return `Wrong PIN. ${triesLeft} ${triesLeft === 1 ? 'try' : 'tries'} left.`;
}
