import Svg, { Path } from 'react-native-svg';
import { colors } from '../../../constants/theme.js';

const WIDTH_DP = 140;
const HEIGHT_DP = 30;
const WIDEST_SLOT_DP = 11.5;

/** A bar for each rep, as tall as its range and amber if short, then a stub for each one missed. */
export function RepMarks({ reps, shortReps, missed, longestCm }) {
  const bars = [
    ...reps.map((rep) => ({
      color: shortReps.includes(rep) ? colors.amber : colors.blueSoft,
      heightDp: (HEIGHT_DP * rep.rangeCm) / longestCm,
    })),
    ...Array(missed).fill({ color: colors.outline, heightDp: 3 }),
  ];
  const slotDp = Math.min(WIDEST_SLOT_DP, WIDTH_DP / bars.length);

  // One path for each colour, so that 500 reps stay a few dozen shapes.
  const paths = {};
  bars.forEach(({ color, heightDp }, at) => {
    paths[color] = `${paths[color] ?? ''}M${(at + 0.5) * slotDp} ${HEIGHT_DP}v${-heightDp}`;
  });

  return (
    <Svg width={WIDTH_DP} height={HEIGHT_DP} aria-hidden>
      {Object.entries(paths).map(([color, path]) => (
        <Path key={color} d={path} stroke={color} strokeWidth={slotDp * 0.72} />
      ))}
    </Svg>
  );
}
