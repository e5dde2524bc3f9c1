import { useField } from 'formik';
import { useState } from 'react';
import { useLiveSample } from '../../../hooks/useLiveSample.js';
import { Notice } from '../Notice.jsx';

// More than the flicker of an encoder at rest.
const MOVED_COUNTS = 5;

/** Live movement from the form's `sensor`: the only sure way to tell it from the next machine's. */
export function MovementCheck() {
  const [{ value: sensor }, { touched }] = useField('sensor');
  if (!sensor) {
    return (
      <Notice
        tone={touched ? 'error' : 'info'}
        title="Choose the sensor that is on this machine"
        detail="The strongest signal is listed first."
      />
    );
  }
  return <Movement key={sensor.id} name={sensor.name} />;
}

function Movement({ name }) {
  const sample = useLiveSample();
  const [startCounts, setStartCounts] = useState(null);
  const [hasMoved, setHasMoved] = useState(false);

  if (!sample)
    return (
      <Notice icon="bluetooth" title={`Connecting to ${name}…`} detail="Keep the machine still." />
    );

  const counts = Math.abs(sample.counts - (startCounts ?? sample.counts));
  if (startCounts === null) setStartCounts(sample.counts);
  if (!hasMoved && counts >= MOVED_COUNTS) setHasMoved(true);

  return (
    <Notice
      tone={hasMoved ? 'success' : 'info'}
      icon={hasMoved ? undefined : 'swap-vertical'}
      title={hasMoved ? `${name} has moved` : `${name} is still. Move the machine.`}
      detail={`Live movement: ${counts} counts`}
    />
  );
}
