import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useDeferredWorkout } from '../../../hooks/useWorkout.js';
import { Notice } from '../Notice.jsx';
import { Advice } from '../Summary/Advice.jsx';
import { CueBand } from './CueBand.jsx';
import { LiveChart } from './LiveChart.jsx';
import { LiveFigures } from './LiveFigures.jsx';
import { NextSet } from './NextSet.jsx';
import { Question } from './Question.jsx';
import { RestControls } from './RestControls.jsx';
import { describeCue, isFault } from './verdicts.js';

/** What has the one large line. In rest, the cue stays for as long as the run does. */
function headlineOf({ state, isRunOn, isSensorLost, cue, question }) {
  if (isSensorLost) return 'cue';
  if (question?.code === 'still_you' && !isFault(cue)) return 'question';
  return state === 'resting' && !isRunOn ? 'next' : 'cue';
}

/** What goes beside the counter. */
export function SetDetails() {
  const workout = useDeferredWorkout();
  const { sets, next, plan, question, ownerName, rangeMark } = workout;
  const { isPortrait } = useLayout();
  const isResting = workout.state === 'resting';
  const headline = headlineOf(workout);
  const isAskedBelow = question !== null && headline !== 'question';
  const hasMessage = isAskedBelow || headline === 'next';

  return (
    <>
      {headline === 'cue' && <CueBand workout={workout} />}
      {headline === 'next' && <NextSet {...next} />}
      {headline === 'question' && <Question question={question} ownerName={ownerName} isLarge />}
      {isResting ? (
        <RestControls key={next.number} workout={workout} />
      ) : (
        <LiveChart rangeMark={rangeMark} hasTempo={Boolean(plan.tempo)} />
      )}
      {isAskedBelow && (
        <Question question={question} ownerName={ownerName} isQuiet={headline === 'cue'} />
      )}
      {hasMessage && !isAskedBelow && <HowItWent workout={workout} />}
      <LiveFigures
        set={sets.at(-1)}
        fills={isResting}
        isBrief={isResting && hasMessage && !isPortrait}
      />
    </>
  );
}

/** The one message of a rest: the fault that the set ended on, or else its advice. */
function HowItWent({ workout: { cue, plan, sets } }) {
  const locale = useLocale();
  const { advice } = sets.at(-1);
  if (isFault(cue)) return <Notice {...describeCue(cue, plan.tempo, locale)} />;
  return advice && <Advice advice={advice} namesSet={false} />;
}
