// Draws the app's icon and splash mark: a weight stack with its top plates lifted.
import { writeFileSync } from 'node:fs';
import { clamp } from '@gym-station/core/numbers';
import { PNG } from 'pngjs';
import { colors } from '../tablet/constants/theme.js';

const SIZE_PX = 1024;

// Rounded bars, from back to front, centred on the picture's upright axis.
const BARS = [
  { y: 0, width: 36, height: 680, color: colors.ocean },
  { y: -200, width: 320, height: 84, color: colors.coral },
  { y: -96, width: 420, height: 84, color: colors.coral },
  { y: 132, width: 520, height: 84, color: colors.onDark },
  { y: 236, width: 520, height: 84, color: colors.onDark },
];

const channelsOf = (hex) => [...Buffer.from(hex.slice(1), 'hex')];

function distanceFrom({ y: barY, width, height }, x, y) {
  const radius = Math.min(28, width / 2);
  const beyondX = Math.max(0, Math.abs(x) - width / 2 + radius);
  const beyondY = Math.max(0, Math.abs(y - barY) - height / 2 + radius);
  return Math.hypot(beyondX, beyondY) - radius;
}

function draw(file, { scale, isOpaque }) {
  const png = new PNG({ width: SIZE_PX, height: SIZE_PX });
  for (let index = 0; index < SIZE_PX ** 2; index += 1) {
    const x = ((index % SIZE_PX) + 0.5 - SIZE_PX / 2) / scale;
    const y = (Math.floor(index / SIZE_PX) + 0.5 - SIZE_PX / 2) / scale;
    let pixel = [...channelsOf(colors.night), isOpaque ? 255 : 0];
    for (const bar of BARS) {
      const cover = clamp(0.5 - distanceFrom(bar, x, y) * scale, 0, 1);
      if (cover === 0) continue;
      const paint = [...channelsOf(bar.color), 255];
      pixel = pixel.map((value, channel) => value + (paint[channel] - value) * cover);
    }
    png.data.set(pixel.map(Math.round), index * 4);
  }
  writeFileSync(new URL(`../tablet/assets/${file}`, import.meta.url), PNG.sync.write(png));
}

draw('icon.png', { scale: 1, isOpaque: true });
// Android crops this one to a circle of about three fifths of its width.
draw('mark.png', { scale: 0.72, isOpaque: false });
