import { describeTechnique } from '@gym-station/core/workout';
import { Notice } from '../Notice.jsx';

export function Technique({ sets, style }) {
  const { isPraise, sentence } = describeTechnique(sets);
  return (
    <Notice
      tone={isPraise ? 'success' : 'warning'}
      icon={isPraise ? 'ribbon' : 'bulb'}
      title={sentence}
      style={style}
    />
  );
}
