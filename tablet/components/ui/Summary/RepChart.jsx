import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../../constants/theme.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { ChartCard } from '../Chart/ChartCard.jsx';
import { axisFor, plotArea } from '../Chart/geometry.js';
import { Figure, Grid } from '../Chart/Grid.jsx';

const WIDEST_BAR_DP = 44;
const NARROWEST_NAMED_SET_DP = 64;

const SPEED = {
  stroke: colors.coralDeep,
  strokeWidth: 3,
  strokeLinejoin: 'round',
  strokeLinecap: 'round',
};

/** Range as bars, amber if short, and speed as a line, rep by rep, with a gap between sets. */
export function RepChart({ sets }) {
  const { t } = useLocale();
  const legend = [
    { label: t('summary.chart.range'), stroke: { stroke: colors.blueSoft, strokeWidth: 14 } },
    { label: t('summary.chart.speed'), stroke: SPEED },
  ];
  return (
    <ChartCard label={t('summary.chart.label')} legend={legend}>
      {(size) => <Plot sets={sets} size={size} />}
    </ChartCard>
  );
}

function Plot({ sets, size }) {
  const { t } = useLocale();
  const area = plotArea(size);
  const reps = sets.flatMap((set) => set.reps);
  const cmAxis = axisFor(0, Math.max(...reps.map((rep) => rep.rangeCm)) * 1.05);
  const speedAxis = axisFor(0, Math.max(...reps.map((rep) => rep.meanSpeedMps)) * 1.5);

  const gapSlots = Math.max(0.6, reps.length / sets.length / 6);
  const slots = reps.length + gapSlots * sets.length;
  const slotDp = (area.right - area.left) / slots;
  const barDp = Math.min(WIDEST_BAR_DP, slotDp > 4 ? slotDp * 0.75 : slotDp);

  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Grid area={area} leftAxis={cmAxis} rightAxis={speedAxis} />
      {sets.map((set, position) => {
        const firstSlot = reps.indexOf(set.reps[0]) + gapSlots * (position + 0.5);
        const x = (repPosition) => area.x((firstSlot + repPosition + 0.5) / slots);
        // A set's bars share two paths, so that 500 reps stay a few dozen shapes.
        const bars = { full: '', short: '' };
        set.reps.forEach((rep, at) => {
          const kind = set.shortReps.includes(rep) ? 'short' : 'full';
          bars[kind] += `M${x(at)} ${area.bottom}V${area.y(rep.rangeCm, cmAxis)}`;
        });
        const speeds = set.reps.map((rep, at) => `${x(at)} ${area.y(rep.meanSpeedMps, speedAxis)}`);
        const hasRoom = slotDp * set.reps.length >= NARROWEST_NAMED_SET_DP;
        return (
          <Fragment key={set.number}>
            <Path d={bars.full} stroke={colors.blueSoft} strokeWidth={barDp} />
            <Path d={bars.short} stroke={colors.amber} strokeWidth={barDp} />
            <Path d={`M${speeds.join('L')}`} fill="none" {...SPEED} />
            <Path
              d={speeds.map((point) => `M${point}h0`).join('')}
              {...SPEED}
              strokeWidth={Math.min(10, barDp * 0.8)}
            />
            <Figure x={x((set.reps.length - 1) / 2)} y={size.height - 4} textAnchor="middle">
              {hasRoom ? t('summary.setNumber', { number: set.number }) : set.number}
            </Figure>
          </Fragment>
        );
      })}
    </Svg>
  );
}
