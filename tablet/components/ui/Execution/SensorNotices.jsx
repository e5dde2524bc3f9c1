import { checkLoad } from '@gym-station/core/workout';
import { useTimeLeftMs } from '../../../hooks/useTimeLeftMs.js';
import { useWorkout } from '../../../hooks/useWorkout.js';
import { formatKg } from '../../../utils/format.js';
import { Notice } from '../Notice.jsx';

const RECONNECTING = { tone: 'error', icon: 'bluetooth', title: 'Reconnecting…' };

/** Says when the sensor is away, or its load reading cannot be right. */
export function SensorNotices() {
  const { isSensorLost, abortsAtMs, hasLoadReading, sets } = useWorkout();
  if (abortsAtMs !== null) return <PausedSet abortsAtMs={abortsAtMs} />;
  if (isSensorLost) return <Notice {...RECONNECTING} detail="Your sets so far are safe." />;

  const load = checkLoad(sets.at(-1), hasLoadReading);
  if (!load) return null;
  const title =
    load.problem === 'absent'
      ? 'No load measured: reps count, but work and calories do not'
      : `The machine measures ${formatKg(load.measuredKg)}, not the ${formatKg(load.enteredKg)} entered`;
  return <Notice tone="warning" icon="barbell" title={title} />;
}

function PausedSet({ abortsAtMs }) {
  const seconds = Math.ceil(useTimeLeftMs(abortsAtMs) / 1000);
  return (
    <Notice
      {...RECONNECTING}
      detail={`The set is paused. Without the sensor, the workout ends in ${seconds} s and your reps are kept.`}
    />
  );
}
