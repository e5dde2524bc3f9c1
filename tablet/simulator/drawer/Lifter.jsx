import { KNOWN_WEIGHT_KG, TARGET_REPS } from '@gym-station/core/limits';
import { LIFT_STYLES } from '@gym-station/core/simulation';
import { useState } from 'react';
import { Icon } from '../../components/ui/Icon.jsx';
import { useStore } from '../../hooks/useStore.js';
import { NumberField } from './NumberField.jsx';
import { RecordingPicker } from './RecordingPicker.jsx';
import { useHandleCm, useLifter } from './useLifter.js';
import { WeightStack } from './WeightStack.jsx';

const WEIGHT_KG = { min: 0, max: KNOWN_WEIGHT_KG.max };
const RANGE_CM = { min: 1, max: 60 };
const STYLE_NAMES = {
  clean: 'Clean',
  tiring: 'Tiring',
  too_fast: 'Too fast',
  constant_tension: 'Constant tension',
  drop_set: 'Drop set',
  squeeze: 'Squeeze',
  let_go: 'Let go',
};

export function Lifter({ simulator, visit, training }) {
  const lifter = useLifter(simulator, visit);
  const { machine } = useStore(simulator);
  const weightKg = useStore(machine, (state) => state.weightKg);
  const reps = useStore(
    training,
    ({ workout }) => workout?.plan?.targetReps ?? TARGET_REPS.initial,
  );
  const [rangeCm, setRangeCm] = useState(40);

  return (
    <section className="drawer-section" aria-label="Machine">
      <p>Start a workout, then drag or play a set.</p>
      <div className="machine">
        <WeightStack lifter={lifter} weightKg={weightKg} />
        <div className="machine-sets" role="group" aria-label="Play a set">
          {LIFT_STYLES.map((style) => {
            const isPlaying = lifter.playing === style;
            return (
              <button
                key={style}
                aria-pressed={isPlaying}
                onClick={isPlaying ? lifter.letGo : () => lifter.playSet({ style, reps, rangeCm })}
              >
                <Icon name={isPlaying ? 'stop' : 'play'} size={14} color="currentColor" />
                {STYLE_NAMES[style]}
              </button>
            );
          })}
          <RecordingPicker lifter={lifter} />
        </div>
        <div className="machine-numbers">
          <NumberField
            label="Weight"
            unit="kg"
            value={weightKg}
            limits={WEIGHT_KG}
            onChange={simulator.setWeightKg}
          />
          <NumberField
            label="Rep range"
            unit="cm"
            value={rangeCm}
            limits={RANGE_CM}
            onChange={setRangeCm}
          />
          <HoldField lifter={lifter} />
        </div>
      </div>
    </section>
  );
}

/** Moves the handle an exact distance and keeps it there, as calibration needs. */
function HoldField({ lifter }) {
  const cm = useHandleCm(lifter);
  return (
    <NumberField
      label="Hold at"
      unit="cm"
      value={cm}
      limits={lifter.travel}
      onChange={lifter.holdAt}
    />
  );
}
