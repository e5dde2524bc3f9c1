import { useLocale } from '../../../hooks/useLocale.js';
import { Notice } from '../Notice.jsx';

const MOST_LISTED = 6;

/** "1, 4, 5", or "7–10" for three or more in a row. */
function listReps(repNumbers) {
  const runs = [];
  for (const number of repNumbers) {
    if (runs.at(-1)?.at(-1) === number - 1) runs.at(-1).push(number);
    else runs.push([number]);
  }
  const items = runs.flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run));
  return items.slice(0, MOST_LISTED).join(', ') + (items.length > MOST_LISTED ? '…' : '');
}

/** What a set showed, and what to do about it. */
export function Advice({ advice, namesSet = true, ...notice }) {
  const { t, format } = useLocale();
  const { code, isPraise, setNumber, repNumbers, repCount, rangeCm, usualRangeCm } = advice;
  const finding = t(`summary.finding.${code}`, {
    count: repCount ?? repNumbers.length,
    reps: listReps(repNumbers),
    percent: advice.speedLossPercent,
    range: format.cm(rangeCm ?? 0, 0),
    usual: format.cm(usualRangeCm ?? 0, 0),
  });
  const set = namesSet && setNumber !== null && t('summary.setNumber', { number: setNumber });

  return (
    <Notice
      tone={isPraise ? 'success' : 'warning'}
      icon={isPraise ? 'ribbon' : 'bulb'}
      title={[set, finding].filter(Boolean).join(' · ')}
      detail={t(`summary.tip.${code}`)}
      {...notice}
    />
  );
}
