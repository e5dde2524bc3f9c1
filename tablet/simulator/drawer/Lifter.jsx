import { KNOWN_WEIGHT_KG, TARGET_REPS } from '@gym-station/core/limits';
import { LIFT_STYLES } from '@gym-station/core/simulation';
import { useState } from 'react';
import { Icon } from '../../components/ui/Icon.jsx';
import { useStore } from '../../hooks/useStore.js';
import { asPlanned, setAskedBy, wholeWorkout } from '../followPlan.js';
import { NumberField } from './NumberField.jsx';
import { RecordingPicker } from './RecordingPicker.jsx';
import { useHandleCm, useLifter } from './useLifter.js';
import { WeightStack } from './WeightStack.jsx';

const WEIGHT_KG = { min: 0, max: KNOWN_WEIGHT_KG.max };
const RANGE_CM = { min: 1, max: 60, initial: 40 };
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
  const isUnderWay = useStore(training, ({ workout }) =>
    Boolean(workout?.plan && !workout.session),
  );
  const usualRangeCm = useStore(training, ({ workout }) => workout?.usualRangeCm);
  const [typedRangeCm, setRangeCm] = useState(null);
  const rangeCm = typedRangeCm ?? Math.round(usualRangeCm ?? RANGE_CM.initial);

  /** `setsFor(workout)` gives what the button plays. */
  function playButton(name, setsFor, isOffered = true) {
    const isPlaying = lifter.playing === name;
    const play = () => lifter.playSets(name, setsFor(training.getState().workout), rangeCm);
    return (
      <button
        key={name}
        aria-pressed={isPlaying}
        disabled={!isOffered && !isPlaying}
        onClick={isPlaying ? lifter.letGo : play}
      >
        <Icon name={isPlaying ? 'stop' : 'play'} size={14} color="currentColor" />
        {name}
      </button>
    );
  }

  const inStyle = (style) => (workout) => [
    { style, reps: setAskedBy(workout)?.targetReps ?? TARGET_REPS.initial },
  ];

  return (
    <section className="drawer-section" aria-label="Machine">
      <p>Start a workout, then drag or play a set.</p>
      <div className="machine">
        <div className="machine-plan" role="group" aria-label="Follow the plan">
          {playButton('As planned', (workout) => [asPlanned(workout, weightKg)], isUnderWay)}
          {playButton('Whole workout', () => wholeWorkout(training, weightKg), isUnderWay)}
        </div>
        <WeightStack lifter={lifter} weightKg={weightKg} />
        <div className="machine-sets" role="group" aria-label="Play a set">
          {LIFT_STYLES.map((style) => playButton(STYLE_NAMES[style], inStyle(style)))}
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
