import { PIN_LOCKOUT } from '@gym-station/core/limits';
import { useField, useFormikContext } from 'formik';
import { useState } from 'react';
import { colors } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { useStore } from '../../../hooks/useStore.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { Notice } from '../Notice.jsx';
import { FormScreen } from '../Technician/FormScreen.jsx';
import { pinSchema } from '../Technician/schemas.js';
import { PinCells } from './PinCells.jsx';

export function PinPad({ onForgotten }) {
  const { t, format } = useLocale();
  const { technician } = useServices();
  const { remainingMs, triesLeft } = useStore(technician.lockout);
  const isCalibrationPaused = useStore(technician, ({ calibrator }) => calibrator !== null);
  // The lockout counts everyone's entries, and only this person's own are held against them here.
  const [entryCount, setEntryCount] = useState(0);
  const hasErred = entryCount > 0 && triesLeft < PIN_LOCKOUT.failures;
  const isLocked = remainingMs > 0;

  async function unlock({ pin }) {
    await technician.unlock(pin);
    setEntryCount(entryCount + 1);
  }

  return (
    <FormScreen
      key={entryCount}
      title={t('pin.title')}
      subtitle={t('pin.purpose')}
      initialValues={{ pin: '' }}
      schema={pinSchema(t)}
      submitLabel={t('pin.unlock')}
      disabled={isLocked}
      onSubmit={unlock}
      onBack={technician.close}
      otherAction={<Button kind="quiet" label={t('pin.forgotten')} onPress={onForgotten} />}
    >
      {isCalibrationPaused && (
        <Notice icon="pause" title={t('pin.calibrationPaused')} detail={t('pin.readingsKept')} />
      )}
      {isLocked ? (
        <Notice
          tone="warning"
          icon="lock-closed"
          title={t('pin.locked', { time: format.minutes(Math.ceil(remainingMs / 1000) * 1000) })}
          detail={t('pin.lockedDetail')}
        />
      ) : (
        <PinEntry warning={hasErred && t('pin.wrong', { count: triesLeft })} />
      )}
    </FormScreen>
  );
}

function PinEntry({ warning }) {
  const [{ value }, { error, touched }, { setValue }] = useField('pin');
  const { submitForm } = useFormikContext();
  const problem = (touched && error) || warning;
  // A doubled Go finds the cells empty, and must not replace the verdict on the first.
  const submit = () => value !== '' && submitForm();
  return (
    <>
      <PinCells value={value} onChange={setValue} onSubmit={submit} />
      {problem && (
        <AppText variant="strong" role="alert" align="center" color={colors.coralDeep}>
          {problem}
        </AppText>
      )}
    </>
  );
}
