import { useField, useFormikContext } from 'formik';
import { useState } from 'react';
import { useLiveSample } from '../../../hooks/useLiveSample.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useSensorState } from '../../../hooks/useSensorState.js';
import { Notice } from '../Notice.jsx';

// More than the flicker of an encoder at rest.
const MOVED_COUNTS = 5;

/** Live movement from the form's `sensor`: the only sure way to tell it from the next machine's. */
export function MovementCheck() {
  const { t } = useLocale();
  const [{ value: sensor }, { touched }] = useField('sensor');
  if (sensor) return <Movement key={sensor.id} sensor={sensor.name} />;
  return (
    <Notice
      tone={touched ? 'error' : 'info'}
      title={t('technician.pairing.choose')}
      detail={t('technician.pairing.strongestFirst')}
    />
  );
}

function Movement({ sensor }) {
  const { t } = useLocale();
  const sample = useLiveSample();
  const [startCounts, setStartCounts] = useState(null);
  const [hasMoved, setHasMoved] = useState(false);
  if (!sample) return <NoSamples sensor={sensor} />;

  const count = Math.abs(sample.counts - (startCounts ?? sample.counts));
  if (startCounts === null) setStartCounts(sample.counts);
  if (!hasMoved && count >= MOVED_COUNTS) setHasMoved(true);

  const look = hasMoved
    ? { tone: 'success', title: t('technician.pairing.hasMoved', { sensor }) }
    : { icon: 'swap-vertical', title: t('technician.pairing.isStill', { sensor }) };
  return <Notice {...look} detail={t('technician.pairing.movement', { count })} />;
}

function NoSamples({ sensor }) {
  const { t } = useLocale();
  const failure = useFormikContext().status;
  const isLost = useSensorState().status === 'lost';
  if (failure) return null;
  if (isLost)
    return <Notice tone="warning" title={t('technician.problem.sensor_silent', { sensor })} />;
  return (
    <Notice
      icon="bluetooth"
      title={t('technician.pairing.connecting', { sensor })}
      detail={t('technician.pairing.keepStill')}
    />
  );
}
