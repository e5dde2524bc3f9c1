import { useLayout } from '../../../hooks/useLayout.js';
import { useDeferredWorkout } from '../../../hooks/useWorkout.js';
import { CueBand } from './CueBand.jsx';
import { LiveChart } from './LiveChart.jsx';
import { LiveFigures } from './LiveFigures.jsx';
import { NextSet } from './NextSet.jsx';
import { Question } from './Question.jsx';
import { RestControls } from './RestControls.jsx';
import { RestMessage } from './RestMessage.jsx';

/** What goes beside the counter. In rest, the cue and the chart stay for as long as the run does. */
export function SetDetails() {
  const workout = useDeferredWorkout();
  const { sets, next, plan, question, rangeMark, isRunOn } = workout;
  const { isPortrait } = useLayout();
  const isResting = workout.state === 'resting';
  const isLifting = !isResting || isRunOn;

  return (
    <>
      {isLifting ? <CueBand /> : <NextSet {...next} />}
      {isResting && <RestControls workout={workout} />}
      {isLifting && !(isResting && question) && (
        <LiveChart rangeMark={rangeMark} hasTempo={Boolean(plan.tempo)} />
      )}
      {question && <Question question={question} ownerName={workout.ownerName} />}
      {!isLifting && !question && <RestMessage workout={workout} />}
      {!(isResting && isRunOn) && (
        <LiveFigures set={sets.at(-1)} hasBars={!isResting || isPortrait} fills={isResting} />
      )}
    </>
  );
}
