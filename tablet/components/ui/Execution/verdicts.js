import { nearestPinKg } from '@gym-station/core/workout';

const praise = (icon) => ({ tone: 'success', icon });
const correction = (icon) => ({ tone: 'warning', icon });
const failure = (icon) => ({ tone: 'error', icon });

const LOOKS = {
  full_range: praise('checkmark-circle'),
  steady: praise('pulse'),
  on_tempo: praise('musical-notes'),
  short_range: correction('resize'),
  below_usual_range: correction('resize'),
  too_fast: correction('speedometer'),
  dropped: correction('arrow-down-circle'),
  wrong_load: correction('barbell'),
  speed_loss: correction('hand-left'),
  rep_cut: failure('bluetooth'),
  rep_too_slow: failure('hourglass'),
  sensor_fault: failure('flash'),
};

/** The tone and icon of a chip's or a cue's code. Those not listed are a tempo's phases. */
export const lookOf = (code) => LOOKS[code] ?? correction('musical-notes');

export const isFault = (cue) => cue !== null && lookOf(cue.code).tone === 'error';

/** A load for a sentence, which must not wrap between the number and its unit. */
export const unbrokenLoad = (kg, format) => kg && format.load(kg).replace(' ', '\u00A0');

/** A cue as `{ tone, icon, title, detail }`: what to do, then why. */
export function describeCue(cue, tempo, { t, format }) {
  const values = {
    measured: unbrokenLoad(
      cue.measuredKg && nearestPinKg(cue.measuredKg, format.weightUnit),
      format,
    ),
    target: unbrokenLoad(cue.targetKg, format),
    percent: cue.percent && format.number(cue.percent),
    usual: cue.usualRangeCm && format.cm(cue.usualRangeCm, 0),
    ...tempo,
  };
  return {
    ...lookOf(cue.code),
    title: t(`execution.cue.${cue.code}`, values),
    detail: t(`execution.cueDetail.${cue.code}`, values),
  };
}
