import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { colors } from '../../../constants/theme.js';

// The right half of a body as `[muscle group, outline]`, with x = 0 at the spine.
const LIMBS = [
  ['shoulders', 'M33 56C46 51 58 58 60 72C60 77 59 80 58 82C50 78 44 73 41 66C39 61 37 58 33 56Z'],
  ['arms', 'M44 76C48 80 53 83 59 86C64 95 66 105 65 116C61 120 56 120 52 117C46 106 42 90 44 76Z'],
  ['arms', 'M54 122C58 124 62 123 66 120C74 132 75 150 78 168L70 171C63 156 54 140 54 122Z'],
  [null, 'M71 175L79 172C84 178 86 188 82 194C76 196 70 186 71 175Z'],
  [
    'legs',
    'M30 163C39 184 41 222 32 256C27 263 19 263 14 256C7 236 3 212 3 192C14 186 24 176 30 163Z',
  ],
  ['legs', 'M15 263C20 267 27 267 32 263C39 286 33 314 29 342L20 342C17 314 9 288 15 263Z'],
  [null, 'M20 346L29 346C31 353 38 358 38 363C31 365 23 365 18 363C17 357 19 352 20 346Z'],
];

const FRONT = [
  [null, 'M1 43C4 43 7 42 9 40C10 48 20 51 28 54C19 55 9 56 1 59Z'],
  ['chest', 'M2 63C11 59 21 58 29 58C36 61 37 69 41 75C40 89 30 97 18 97C9 97 2 94 2 88Z'],
  ['core', 'M2 99C7 101 12 101 17 101L17 114L2 114Z'],
  ['core', 'M2 118L17 118L17 132L2 132Z'],
  ['core', 'M2 136L17 136L16 150L2 150Z'],
  ['core', 'M2 154L16 154C15 168 9 180 2 186Z'],
  [
    'core',
    'M21 101C28 100 34 96 39 90C37 108 29 122 28 138C28 146 29 152 28 157C25 163 22 168 18 172C21 150 21 124 21 101Z',
  ],
  ...LIMBS,
];

const BACK = [
  ['back', 'M2 42C5 42 7 41 9 40C10 48 20 51 29 55C24 72 12 90 2 110Z'],
  ['back', 'M32 60C36 63 38 70 41 75C40 80 39 83 38 85C31 86 24 85 20 83C25 76 29 68 32 60Z'],
  ['back', 'M18 87C24 89 31 90 39 89C37 110 28 126 19 146C16 132 11 122 4 115C8 105 13 96 18 87Z'],
  ['back', 'M2 119C10 128 14 139 16 151L2 160Z'],
  [null, 'M27 137C27 145 29 151 28 158C23 172 13 183 2 188L2 164L19 153Z'],
  ...LIMBS,
];

const VIEW_BOXES = { legs: '-100 140 200 240', upperBody: '-100 -22 200 222' };

/** A body with one muscle group lit, framed on that part and filling its parent. */
export function MuscleFigure({ muscleGroup }) {
  const half = (muscleGroup === 'back' ? BACK : FRONT).map(([group, outline]) => (
    <Path
      key={outline}
      d={outline}
      fill={group === muscleGroup ? colors.coral : colors.onDarkLine}
    />
  ));
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        preserveAspectRatio="xMidYMax meet"
        viewBox={VIEW_BOXES[muscleGroup] ?? VIEW_BOXES.upperBody}
      >
        <Ellipse cx={0} cy={20} rx={15} ry={19} fill={colors.onDarkLine} />
        <G>{half}</G>
        <G transform="scale(-1, 1)">{half}</G>
      </Svg>
    </View>
  );
}
