import sharp from 'sharp';

import {POLAR_CAP_Y, WEST_EDGE_LON} from '@/constants/map';
import {MAP_COLORS} from '@/constants/mapColors';
import {unprojectPoint} from '@/screens/MapScreen/geometry/mercator';

/** NASA's Blue Marble, in the equirectangular projection. */
const SOURCE_PATH =
  'node_modules/three-globe/example/img/earth-blue-marble.jpg';
/** The source's width, and the largest texture that every supported GPU accepts. */
const WIDTH = 4096;
const HEIGHT = Math.round(WIDTH * POLAR_CAP_Y);
const CHANNEL_COUNT = 3;
const ROW_LENGTH = WIDTH * CHANNEL_COUNT;
const JPEG_QUALITY = 80;

/** Blends the first and last rows into the colours that the screen paints beyond them. */
function createPolarFade(): Buffer {
  const {water, land} = MAP_COLORS.satellite;
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
      <linearGradient id="fade" x2="0" y2="1">
        <stop offset="0" stop-color="${water}"/>
        <stop offset="0.06" stop-color="${water}" stop-opacity="0"/>
        <stop offset="0.9" stop-color="${land}" stop-opacity="0"/>
        <stop offset="0.97" stop-color="${land}"/>
      </linearGradient>
      <rect width="100%" height="100%" fill="url(#fade)"/>
    </svg>`);
}

/** Covers the world from y = 0 to `POLAR_CAP_Y`. */
export async function buildSatelliteImage(): Promise<Buffer> {
  const {data: source, info} = await sharp(SOURCE_PATH)
    .raw()
    .toBuffer({resolveWithObject: true});
  const westEdgeIndex =
    Math.round(((WEST_EDGE_LON + 180) / 360) * WIDTH) * CHANNEL_COUNT;
  const pixels = Buffer.alloc(ROW_LENGTH * HEIGHT);

  for (let row = 0; row < HEIGHT; row++) {
    const {lat} = unprojectPoint({x: 0, y: (row + 0.5) / WIDTH});
    const sourceRow = ((90 - lat) / 180) * info.height - 0.5;
    const fraction = sourceRow % 1;
    const rowStart = Math.floor(sourceRow) * ROW_LENGTH;
    for (let index = 0; index < ROW_LENGTH; index++) {
      const sourceIndex = rowStart + ((index + westEdgeIndex) % ROW_LENGTH);
      pixels[row * ROW_LENGTH + index] = Math.round(
        source[sourceIndex]! * (1 - fraction) +
          source[sourceIndex + ROW_LENGTH]! * fraction,
      );
    }
  }

  return sharp(pixels, {
    raw: {width: WIDTH, height: HEIGHT, channels: CHANNEL_COUNT},
  })
    .composite([{input: createPolarFade()}])
    .jpeg({quality: JPEG_QUALITY})
    .toBuffer();
}
