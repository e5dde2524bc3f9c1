import { useLocale } from '../../../hooks/useLocale.js';
import { Notice } from '../Notice.jsx';
import { Advice } from '../Summary/Advice.jsx';
import { describeCue, lookOf } from './verdicts.js';

/** The one message of a rest: a fault if there was one, or else how the set went. */
export function RestMessage({ workout: { isSensorLost, cue, plan, sets } }) {
  const locale = useLocale();
  const { t } = locale;
  const { advice } = sets.at(-1);

  if (isSensorLost) {
    const words = { title: t('execution.reconnecting'), detail: t('execution.setsSafe') };
    return <Notice tone="error" icon="bluetooth" {...words} />;
  }
  if (cue && lookOf(cue.code).tone === 'error') {
    return <Notice {...describeCue(cue, plan.tempo, locale)} />;
  }
  return advice && <Advice advice={advice} namesSet={false} />;
}
