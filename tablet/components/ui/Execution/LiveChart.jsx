import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { colors } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { usePolled } from '../../../hooks/usePolled.js';
import { useWorkout } from '../../../hooks/useWorkout.js';
import { TRACE_MS } from '../../../services/training/trace.js';
import { ChartCard } from '../Chart/ChartCard.jsx';
import { plotArea } from '../Chart/geometry.js';
import { Figure, Grid } from '../Chart/Grid.jsx';
import { drawTrace } from './drawTrace.js';

const REDRAW_MS = 40;

const STROKES = {
  movement: { stroke: colors.blue, strokeWidth: 5, strokeLinejoin: 'round' },
  load: { stroke: colors.coral, strokeWidth: 2, strokeLinejoin: 'round' },
  mark: { stroke: colors.green, strokeWidth: 2, strokeDasharray: '8 5' },
};
const LEGEND = [
  { label: 'Movement, cm', stroke: STROKES.movement },
  { label: 'Load, kg', stroke: STROKES.load },
  { label: 'First rep', stroke: STROKES.mark },
];

export function LiveChart() {
  return (
    <ChartCard label="Movement and load over the last 10 seconds" legend={LEGEND}>
      {(size) => <Curves size={size} />}
    </ChartCard>
  );
}

function Curves({ size }) {
  const { training } = useServices();
  const rangeMark = useWorkout((workout) => workout.rangeMark);
  const samples = usePolled(training.trace, REDRAW_MS);
  const { cmAxis, kgAxis, movement, load, head } = drawTrace(samples, rangeMark, plotArea(size));
  return (
    <>
      <Backdrop
        size={size}
        rangeMark={rangeMark}
        minCm={cmAxis.min}
        maxCm={cmAxis.max}
        maxKg={kgAxis.max}
      />
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Path d={load} fill="none" {...STROKES.load} />
        <Path d={movement} fill="none" {...STROKES.movement} testID="movement-curve" />
        {head && <Circle cx={head.x} cy={head.y} r={7} fill={colors.blue} />}
      </Svg>
    </>
  );
}

// Its own Svg, because Android redraws the whole of one whenever any part changes.
const Backdrop = memo(function Backdrop({ size, rangeMark, minCm, maxCm, maxKg }) {
  const area = plotArea(size);
  const cmAxis = { min: minCm, max: maxCm };
  const markYs = rangeMark
    ? [rangeMark.highCm, rangeMark.lowCm].map((cm) => area.y(cm, cmAxis))
    : [];
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      {rangeMark && (
        <Rect
          x={area.left}
          width={area.right - area.left}
          y={markYs[0]}
          height={markYs[1] - markYs[0]}
          fill={colors.greenTint}
          opacity={0.6}
        />
      )}
      <Grid area={area} leftAxis={cmAxis} rightAxis={{ min: 0, max: maxKg }} />
      {markYs.map((y) => (
        <Line key={y} x1={area.left} x2={area.right} y1={y} y2={y} {...STROKES.mark} />
      ))}
      {[0, 0.5, 1].map((share) => (
        <Figure key={share} x={area.x(share)} y={size.height - 5} textAnchor="middle">
          {share === 1 ? 'now' : `${((1 - share) * TRACE_MS) / 1000} s ago`}
        </Figure>
      ))}
    </Svg>
  );
});
