// Android draws each Svg in software, whole, on every change. So the curves are cut into narrow
// strips: only the newest is redrawn, and the finished ones slide left together.
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../../constants/theme.js';

const ROUND = { strokeLinejoin: 'round', strokeLinecap: 'round' };
export const STROKES = {
  movement: { stroke: colors.blue, strokeWidth: 5, ...ROUND },
  load: { stroke: colors.coral, strokeWidth: 2, ...ROUND },
  tempo: { stroke: colors.blueSoft, strokeWidth: 12, strokeOpacity: 0.6, strokeLinejoin: 'round' },
};

const STRIP_MS = 1000;
// Room for a stroke's width, where one strip meets the next.
const OVERLAP_DP = 3;
const HEAD_DP = 18;

const tenths = (dp) => Math.round(dp * 10) / 10;

/** An SVG path through `points`, broken at a gap and wherever `yOf` gives null. */
function pathThrough(points, xOf, yOf) {
  let path = '';
  let isDrawing = false;
  for (const point of points) {
    const y = yOf(point);
    const command = isDrawing && !point.afterGap ? 'L' : 'M';
    isDrawing = y !== null;
    if (isDrawing) path += `${command}${tenths(xOf(point))} ${tenths(y)}`;
  }
  return path;
}

/** A strip ends on the next one's first sample, so that they join. */
function cutIntoStrips(samples) {
  const strips = [];
  let strip = null;
  for (const sample of samples) {
    const fromMs = Math.floor(sample.tMs / STRIP_MS) * STRIP_MS;
    if (strip?.fromMs !== fromMs) {
      if (!sample.afterGap) strip?.points.push(sample);
      strip = { fromMs, points: [] };
      strips.push(strip);
    }
    strip.points.push(sample);
  }
  return strips;
}

/** The moving part of the live chart, with the newest sample at the scale's `nowX`. */
export function Curves({ scale, samples, tempoPath }) {
  const { area, height, nowX, widthOf, yOfCm } = scale;
  const head = samples.at(-1);
  const strips = cutIntoStrips(samples);
  // A sensor's clock runs for weeks, and offsets from its zero would be too large to lay out.
  const [originMs] = useState(strips[0].fromMs);
  const width = nowX - area.left;
  const translateX = Math.round(width - widthOf(head.tMs - originMs));

  return (
    <>
      {tempoPath && <TempoAhead {...tempoPath} nowMs={head.tMs} scale={scale} />}
      <View style={[styles.window, { left: area.left, width, height }]}>
        <View testID="curves" style={{ height, transform: [{ translateX }] }}>
          {strips.map((strip) => (
            <Strip key={strip.fromMs} {...strip} originMs={originMs} scale={scale} />
          ))}
        </View>
      </View>
      <View
        style={[styles.head, { left: nowX, transform: [{ translateY: tenths(yOfCm(head.cm)) }] }]}
      />
    </>
  );
}

// The oldest strip loses its first points, but by then they have slid out of the window.
const isUnchanged = (before, after) =>
  before.scale === after.scale && before.points.at(-1).tMs === after.points.at(-1).tMs;

const Strip = memo(function Strip({ fromMs, points, originMs, scale }) {
  const { height, widthOf, yOfCm, yOfKg } = scale;
  const xOf = ({ tMs }) => OVERLAP_DP + widthOf(tMs - fromMs);
  const load = pathThrough(points, xOf, ({ kg }) => (kg === null ? null : yOfKg(kg)));
  const movement = pathThrough(points, xOf, ({ cm }) => yOfCm(cm));
  const width = Math.ceil(Math.max(widthOf(STRIP_MS) + OVERLAP_DP, xOf(points.at(-1))));
  return (
    <Svg
      width={width + OVERLAP_DP}
      height={height}
      style={[styles.layer, { left: widthOf(fromMs - originMs) - OVERLAP_DP }]}
    >
      <Path d={load} fill="none" {...STROKES.load} />
      <Path d={movement} fill="none" {...STROKES.movement} />
    </Svg>
  );
}, isUnchanged);

/** Until the lifter moves, the path waits at the head of the curve. Then it slides past. */
function TempoAhead({ points, isWaiting, nowMs, scale }) {
  const { area, height, nowX, widthOf } = scale;
  const translateX = Math.round(widthOf(points[0].tMs - (isWaiting ? 0 : nowMs)));
  return (
    <View style={[styles.window, { left: nowX, width: area.right - nowX, height }]}>
      <View style={{ height, transform: [{ translateX }] }}>
        <TempoPath points={points} scale={scale} />
      </View>
    </View>
  );
}

const TempoPath = memo(function TempoPath({ points, scale: { height, widthOf, yOfCm } }) {
  const xOf = ({ tMs }) => widthOf(tMs - points[0].tMs);
  const path = pathThrough(points, xOf, ({ cm }) => yOfCm(cm));
  return (
    <Svg width={Math.ceil(xOf(points.at(-1)))} height={height} style={styles.layer}>
      <Path d={path} fill="none" {...STROKES.tempo} testID="tempo-path" />
    </Svg>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
  window: { position: 'absolute', overflow: 'hidden' },
  head: {
    position: 'absolute',
    top: -HEAD_DP / 2,
    width: HEAD_DP,
    height: HEAD_DP,
    marginLeft: -HEAD_DP / 2,
    borderRadius: HEAD_DP / 2,
    backgroundColor: colors.blue,
  },
});
