import sharp from 'sharp';
import {palettes, radii} from '../../src/theme/tokens';

/** Pixels for each point. */
export const SCALE = 1.5;

const GAP = 20 * SCALE;

async function withRoundCorners(screenshot: Buffer) {
  const {width, height} = await sharp(screenshot).metadata();
  const mask = `<svg width="${width}" height="${height}">
    <rect width="100%" height="100%" rx="${radii.xl * SCALE}"/>
  </svg>`;
  const input = await sharp(screenshot)
    .composite([{input: Buffer.from(mask), blend: 'dest-in'}])
    .toBuffer();
  return {input, width, height};
}

/** Writes rows of screenshots as one small picture. */
export async function arrange(file: string, rows: Buffer[][]): Promise<void> {
  const placed = [];
  let width = 0;
  let top = GAP;
  for (const row of rows) {
    const screens = await Promise.all(row.map(withRoundCorners));
    let left = GAP;
    for (const screen of screens) {
      placed.push({input: screen.input, left, top});
      left += screen.width + GAP;
    }
    width = Math.max(width, left);
    top += Math.max(...screens.map(({height}) => height)) + GAP;
  }
  const background = palettes.dark['line-bold'];
  const {size} = await sharp({
    create: {width, height: top, channels: 3, background},
  })
    .composite(placed)
    .png({palette: true, dither: 0})
    .toFile(file);
  console.log(`${file}: ${Math.round(size / 1000)} kB`);
}
