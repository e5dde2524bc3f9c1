import { round } from '@gym-station/core/numbers';
import { Fragment } from 'react';
import { Line, Text } from 'react-native-svg';
import { colors, fonts, type } from '../../../constants/theme.js';
import { useLocale } from '../../../hooks/useLocale.js';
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
  const { format } = useLocale();
  const write = (value) => format.number(value, String(value).split('.')[1]?.length);
  // On a low chart, every line's figures would run into the next one's.
  const hasRoom = area.bottom - area.top >= GRID_STEPS * type.caption.lineHeight;
  const steps = hasRoom ? GRID_STEPS : GRID_STEPS / 2;

  return Array.from({ length: steps + 1 }, (_, step) => {
    const valueOn = ({ min, max }) => round(min + ((max - min) * step) / steps, 2);
    const y = area.y(valueOn(leftAxis), leftAxis);
    return (
      <Fragment key={step}>
        <Line x1={area.left} x2={area.right} y1={y} y2={y} stroke={colors.line} />
        <Figure x={area.left - 8} y={y + 5} textAnchor="end" fill={colors.blueDeep}>
          {write(valueOn(leftAxis))}
        </Figure>
        <Figure x={area.right + 14} y={y + 5} fill={colors.coralDeep}>
          {write(valueOn(rightAxis))}
        </Figure>
      </Fragment>
    );
  });
}
