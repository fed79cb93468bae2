import { getCyclicItem } from '../sample';
import { defineGradient, drawRepeated, getNoise, PHOTO_WIDTH } from './svgShapes';

/** Meters from center ice: along the rink, then across it. */
type RinkPoint = [along: number, across: number];

const CAMERA = { distanceMeters: 33, heightMeters: 10, focalLengthPx: 1150, horizonY: 195 };
const CORNER_RADIUS_METERS = 8;
const CORNER_CENTERS: RinkPoint[] = [
  [22, 5],
  [-22, 5],
  [-22, -5],
  [22, -5],
];
const FACEOFF_SPOTS: RinkPoint[] = [
  [0, 0],
  [20, 6.5],
  [20, -6.5],
  [-20, 6.5],
  [-20, -6.5],
];
const RED = '#DB4A4F';
const BLUE = '#2F72D6';
const JERSEY_COLORS = [RED, '#17324F', '#F2B53A', BLUE, '#1F9A7A'];
const SKATER_COUNT = 9;

/** Returns the position in the photo and the pixels per meter there, for a rink turned by `yaw`. */
function projectPoint(
  [along, across]: RinkPoint,
  yaw: number,
): { x: number; y: number; scale: number } {
  const depth = CAMERA.distanceMeters + along * Math.sin(yaw) + across * Math.cos(yaw);
  const scale = CAMERA.focalLengthPx / depth;
  return {
    x: PHOTO_WIDTH / 2 + (along * Math.cos(yaw) - across * Math.sin(yaw)) * scale,
    y: CAMERA.horizonY + CAMERA.heightMeters * scale,
    scale,
  };
}

function formatPoints(points: RinkPoint[], yaw: number, heightMeters = 0): string {
  return points
    .map((point) => projectPoint(point, yaw))
    .map(({ x, y, scale }) => `${x},${y - heightMeters * scale}`)
    .join(' ');
}

function listArcPoints(
  [along, across]: RinkPoint,
  radius: number,
  startAngle = 0,
  sweepAngle = 2 * Math.PI,
): RinkPoint[] {
  const segmentCount = 32;
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const angle = startAngle + (sweepAngle * index) / segmentCount;
    return [along + radius * Math.cos(angle), across + radius * Math.sin(angle)];
  });
}

const CORNER_POINTS = CORNER_CENTERS.flatMap((center, index) =>
  listArcPoints(center, CORNER_RADIUS_METERS, (index * Math.PI) / 2, Math.PI / 2),
);
const OUTLINE = [...CORNER_POINTS, ...CORNER_POINTS.slice(0, 1)];

function drawMarkings(yaw: number): string {
  const lines = [-8, 0, 8].map((along) => {
    const corners: RinkPoint[] = [
      [along - 0.2, -13],
      [along + 0.2, -13],
      [along + 0.2, 13],
      [along - 0.2, 13],
    ];
    return `<polygon points="${formatPoints(corners, yaw)}" fill="${along === 0 ? RED : BLUE}"/>`;
  });
  const circles = FACEOFF_SPOTS.map(
    (spot) => `<polygon points="${formatPoints(listArcPoints(spot, 0.35), yaw)}" fill="${RED}"/>
      <polygon points="${formatPoints(listArcPoints(spot, 4.5), yaw)}" fill="none" stroke="${RED}" stroke-width="2.5"/>`,
  );
  return `<g opacity="0.75">${lines.join('')}${circles.join('')}</g>`;
}

function drawBoards(yaw: number): string {
  function drawBand(bottomMeters: number, topMeters: number, fill: string): string {
    const bottomEdge = formatPoints(OUTLINE, yaw, bottomMeters);
    const topEdge = formatPoints(OUTLINE.toReversed(), yaw, topMeters);
    return `<polygon points="${bottomEdge} ${topEdge}" fill="${fill}"/>`;
  }
  return `${drawBand(0, 1.1, '#F4F8FB')}${drawBand(0, 0.2, '#F2C14A')}
    ${drawBand(1.1, 2.1, '#CFEAFF30')}${drawBand(1, 1.15, BLUE)}`;
}

/** Draws `shape`, whose units are centimeters from its foot, standing at `point`. */
function drawUpright(shape: string, point: RinkPoint, yaw: number): string {
  const { x, y, scale } = projectPoint(point, yaw);
  return `<g transform="translate(${x} ${y}) scale(${scale / 100})" fill="none" stroke-linecap="round" stroke-linejoin="round">${shape}</g>`;
}

const NET_SHAPE = `<path d="M-95 0v-125h190V0" fill="#B9CBD9AA" stroke="${RED}" stroke-width="12"/>`;

function drawSkater(index: number): string {
  const jerseyColor = getCyclicItem(JERSEY_COLORS, index);
  return `<g transform="scale(${getCyclicItem([1.35, -1.35], index)} 1.35)">
    <ellipse rx="70" ry="10" fill="#17324F" opacity="0.14"/>
    <path d="M-58-14-30-44-8-80 22-48 10-8h14" stroke="#1B2633" stroke-width="18"/>
    <path d="M30-98 98-4h26" stroke="#4A3526" stroke-width="5"/>
    <path d="M-6-88 18-122" stroke="${jerseyColor}" stroke-width="40"/>
    <path d="M22-120 34-88 50-72" stroke="${jerseyColor}" stroke-width="15"/>
    <circle cx="38" cy="-150" r="14" fill="${getCyclicItem(['#E3B48F', '#9A6644', '#C98F68'], index)}"/>
    <path d="M22-150a16 17 0 0 1 32-4z" fill="#1B2633"/>
  </g>`;
}

/** Draws a hockey rink with players, in perspective from the stands. */
export function drawRink(surfaceColors: string[], yaw: number, seed: number): string {
  const skaters = drawRepeated(SKATER_COUNT, (index) => {
    const point: RinkPoint = [21 - index * 4, 18 * getNoise(seed * 20 + index) - 9];
    return drawUpright(drawSkater(index), point, yaw);
  });
  return `${defineGradient('surface', surfaceColors)}
    <clipPath id="outline"><polygon points="${formatPoints(OUTLINE, yaw)}"/></clipPath>
    <rect y="45%" width="100%" height="55%" fill="url(#surface)" clip-path="url(#outline)"/>
    ${drawMarkings(yaw)}${drawBoards(yaw)}${drawUpright(NET_SHAPE, [26, 0], yaw)}${skaters}`;
}
