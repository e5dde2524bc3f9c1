import { formatDistanceToNowStrict, min, parseISO } from 'date-fns';
import { formatCm, formatKg, plural } from '../../../utils/format.js';
import { Button } from '../Button.jsx';
import { Notice } from '../Notice.jsx';

export function LastSession({ session, onRepeat }) {
  const { startedAt, totalSets, totalReps, loadKg, avgRangeCm } = session;
  // A tablet whose clock runs behind must not put the last workout in the future.
  const ago = formatDistanceToNowStrict(min([parseISO(startedAt), new Date()]));
  const load = loadKg > 0 ? ` at ${formatKg(loadKg)}` : '';
  return (
    <Notice
      icon="time"
      title={`Last time: ${plural(totalReps, 'rep')} in ${plural(totalSets, 'set')}${load}`}
      detail={`${ago} ago, with an average range of ${formatCm(avgRangeCm)}`}
    >
      <Button kind="secondary" icon="repeat" label="Same again" onPress={onRepeat} />
    </Notice>
  );
}
