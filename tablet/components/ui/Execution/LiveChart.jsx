import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { colors, space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { usePolled } from '../../../hooks/usePolled.js';
import { useSize } from '../../../hooks/useSize.js';
import { Card } from '../Card.jsx';
import { Figure, Grid } from '../Chart/Grid.jsx';
import { Legend } from '../Chart/Legend.jsx';
import { Curves, STROKES } from './Curves.jsx';
import { boundsOf, createScale } from './chartScale.js';

const REDRAW_MS = 40;
// A mark's name stands clear of a curve that just reaches the mark.
const NAME_ABOVE_DP = 11;
const MARK = { strokeWidth: 2, strokeDasharray: '8 5' };

/** The last ten seconds of movement and load, and with a tempo the path to follow next. */
export const LiveChart = memo(function LiveChart({ rangeMark, hasTempo }) {
  const { t, format } = useLocale();
  const [size, onLayout] = useSize();
  const legend = [
    { label: t('execution.chart.movement'), stroke: STROKES.movement },
    { label: t('execution.chart.load', { unit: format.weightUnit }), stroke: STROKES.load },
    ...(hasTempo ? [{ label: t('execution.chart.tempo'), stroke: STROKES.tempo }] : []),
  ];
  return (
    <Card style={styles.card}>
      <View
        role="img"
        aria-label={t('execution.chart.label')}
        onLayout={onLayout}
        style={styles.plot}
      >
        {size && <Plot size={size} rangeMark={rangeMark} hasTempo={hasTempo} />}
      </View>
      <Legend entries={legend} />
    </Card>
  );
});

function Plot({ size, rangeMark, hasTempo }) {
  const { training } = useServices();
  const { weightUnit } = useLocale().format;
  const live = usePolled(
    () => ({
      samples: training.trace(),
      tempoPath: training.tempoPath(),
      usualCm: training.usualMarkCm(),
    }),
    REDRAW_MS,
    // A drawing begun now would be in the way of the count.
    training.isCountNear,
  );
  const { minCm, maxCm, maxLoad } = boundsOf({ ...live, rangeMark, weightUnit });
  // Whatever was drawn to one scale stays as it is until the scale changes.
  const scale = useMemo(
    () => createScale({ size, hasTempo, minCm, maxCm, maxLoad, weightUnit }),
    [size, hasTempo, minCm, maxCm, maxLoad, weightUnit],
  );
  const usualY = live.usualCm === null ? null : Math.round(scale.yOfCm(live.usualCm));

  return (
    <>
      <Backdrop size={size} scale={scale} rangeMark={rangeMark} usualY={usualY} />
      {live.samples.length > 0 && (
        <Curves scale={scale} samples={live.samples} tempoPath={live.tempoPath} />
      )}
    </>
  );
}

const Backdrop = memo(function Backdrop({ size, scale, rangeMark, usualY }) {
  const { t } = useLocale();
  const { area, cmAxis, loadAxis, nowX, yOfCm } = scale;
  const across = { x1: area.left, x2: area.right };
  const [highY, lowY] = rangeMark ? [rangeMark.highCm, rangeMark.lowCm].map(yOfCm) : [];
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      {rangeMark && (
        <>
          <Rect
            x={area.left}
            width={area.right - area.left}
            y={highY}
            height={lowY - highY}
            fill={colors.greenTint}
            fillOpacity={0.6}
          />
          <Figure x={area.left} y={highY - NAME_ABOVE_DP} fill={colors.greenDeep}>
            {t('execution.chart.firstRep')}
          </Figure>
        </>
      )}
      <Grid area={area} leftAxis={cmAxis} rightAxis={loadAxis} />
      {usualY !== null && (
        <>
          <Line {...across} y1={usualY} y2={usualY} stroke={colors.ink} {...MARK} />
          <Figure x={nowX} y={usualY - NAME_ABOVE_DP} textAnchor="end" fill={colors.ink}>
            {t('execution.chart.usualRange')}
          </Figure>
        </>
      )}
    </Svg>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingTop: space.xs, paddingBottom: space.sm, gap: 0 },
  plot: { flexGrow: 1, minHeight: 96 },
});
