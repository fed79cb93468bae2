import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import sharp from 'sharp';
import { getCyclicItem } from '../sample';
import { drawArena, drawPark, type ParkPalette } from './drawBackdrops';
import { drawRink } from './drawRink';
import { GLOW_GRADIENT, PHOTO_HEIGHT, PHOTO_WIDTH } from './svgShapes';

export type PhotoScene = 'indoor' | 'outdoor' | 'roller';

const CAMERA_YAWS = [0.75, 2.2, 1.45, 2.65];
const TEAM_COLORS = ['#2F72D6', '#C8383E', '#1F9A7A', '#7A55C7'];

const DUSK = { sky: ['#27306B', '#B5628F', '#FFC48A'], skyline: '#5A4580', trees: '#1E2447' };
const NOON = { sky: ['#3C8FE0', '#D3ECFB'], skyline: '#8FB4D6', trees: '#1D5A4C' };
const NIGHT = { sky: ['#060D22', '#1F4173'], skyline: '#0F2247', trees: '#07142B' };
const DAWN = { sky: ['#6FA6D6', '#F7D9C4', '#FFE9B0'], skyline: '#B39AA8', trees: '#35505C' };

const WINTER_PALETTES: ParkPalette[] = [
  { ...DUSK, ground: ['#D9C3DA', '#8E93C9'] },
  { ...NOON, ground: ['#FFFFFF', '#D5E6F5'] },
  { ...NIGHT, ground: ['#5F7DAD', '#2C4470'] },
  { ...DAWN, ground: ['#FBEFE6', '#C5D3EA'] },
];
const SUMMER_PALETTES: ParkPalette[] = [
  { ...NOON, ground: ['#7DB765', '#3F8549'] },
  { ...DUSK, ground: ['#4C6B52', '#24423A'] },
];

export function getPhotoScene({ surface, setting }: Rink): PhotoScene {
  return surface === 'roller' ? 'roller' : (setting ?? 'outdoor');
}

function drawScene(scene: PhotoScene, variantIndex: number): string {
  const yaw = getCyclicItem(CAMERA_YAWS, variantIndex);
  switch (scene) {
    case 'indoor': {
      const arena = drawArena(getCyclicItem(TEAM_COLORS, variantIndex), variantIndex);
      return arena + drawRink(['#CFE5F3', '#FAFDFF', '#C4E0F2'], yaw, variantIndex);
    }
    case 'outdoor': {
      const park = drawPark(getCyclicItem(WINTER_PALETTES, variantIndex), 'pine', variantIndex);
      return park + drawRink(['#EAF4FC', '#A5CDEE'], yaw, variantIndex);
    }
    case 'roller': {
      const park = drawPark(getCyclicItem(SUMMER_PALETTES, variantIndex), 'maple', variantIndex);
      return park + drawRink(['#9CC3F5', '#5E8FE0'], yaw, variantIndex);
    }
  }
}

/** Returns an illustration as a JPEG. `variantIndex` chooses the angle, light and players. */
export function drawRinkPhoto(scene: PhotoScene, variantIndex: number): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}">
    ${GLOW_GRADIENT}${drawScene(scene, variantIndex)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
