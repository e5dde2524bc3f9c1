import { round } from '@gym-station/core/numbers';
import { Fragment } from 'react';
import { Line, Text } from 'react-native-svg';
import { colors, fonts, type } from '../../../constants/theme.js';
import { GRID_STEPS } from './geometry.js';

export const Figure = (props) => (
  <Text
    fontFamily={fonts.semiBold}
    fontSize={type.caption.fontSize}
    fill={colors.muted}
    {...props}
  />
);

/** Level lines, with the blue series' scale on the left and the coral one's on the right. */
export function Grid({ area, leftAxis, rightAxis }) {
  return Array.from({ length: GRID_STEPS + 1 }, (_, step) => {
    const valueOn = ({ min, max }) => round(min + ((max - min) * step) / GRID_STEPS, 2);
    const y = area.y(valueOn(leftAxis), leftAxis);
    return (
      <Fragment key={step}>
        <Line x1={area.left} x2={area.right} y1={y} y2={y} stroke={colors.line} />
        <Figure x={area.left - 8} y={y + 5} textAnchor="end" fill={colors.blueDeep}>
          {valueOn(leftAxis)}
        </Figure>
        <Figure x={area.right + 14} y={y + 5} fill={colors.coralDeep}>
          {valueOn(rightAxis)}
        </Figure>
      </Fragment>
    );
  });
}
