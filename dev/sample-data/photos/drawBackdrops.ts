import { getCyclicItem } from '../sample';
import { defineGradient, drawLight, drawRepeated, getNoise, PHOTO_WIDTH } from './svgShapes';

const HORIZON_Y = 330;

export interface ParkPalette {
  sky: string[];
  skyline: string;
  trees: string;
  ground: string[];
}

function drawSkyAndGround(skyColors: string[], groundColors: string[]): string {
  return `${defineGradient('sky', skyColors)}${defineGradient('ground', groundColors)}
    <rect width="100%" height="${HORIZON_Y}" fill="url(#sky)"/>
    <rect y="${HORIZON_Y}" width="100%" height="60%" fill="url(#ground)"/>`;
}

const TREE_SHAPES = {
  pine: '<path d="M0-100 17-66H9L26-36H15L34-6H4V4H-4V-6H-34L-15-36H-26L-9-66H-17z"/>',
  maple: '<path d="M-3 4V-22C-46-16-46-58-26-62-28-98 28-98 26-62 46-58 46-16 3-22V4z"/>',
};

export function drawPark(
  palette: ParkPalette,
  tree: keyof typeof TREE_SHAPES,
  seed: number,
): string {
  const skyline = drawRepeated(26, (index) => {
    const height = 40 + 150 * getNoise(seed + index) ** 2;
    return `<rect x="${index * 47}" y="${HORIZON_Y - height}" width="42" height="${height}"/>`;
  });
  const trees = drawRepeated(44, (index) => {
    const noise = getNoise(seed * 50 + index);
    const transform = `translate(${index * 28} ${HORIZON_Y + 14 * noise}) scale(${0.45 + 0.75 * noise})`;
    return `<g transform="${transform}" opacity="${0.65 + 0.35 * noise}">${TREE_SHAPES[tree]}</g>`;
  });
  // The bulbs lie on the wire's quadratic curve.
  const bulbs = drawRepeated(19, (index) => {
    const fraction = index / 18;
    return drawLight(fraction * PHOTO_WIDTH, 36 + 360 * fraction * (1 - fraction), 5);
  });

  return `${drawSkyAndGround(palette.sky, palette.ground)}
    ${drawLight(200 + 800 * getNoise(seed), 185, 34)}
    <g fill="${palette.skyline}" opacity="0.6">${skyline}</g>
    <g fill="${palette.trees}">${trees}</g>
    <path d="M0 30Q600 210 1200 30" fill="none" stroke="${palette.trees}" stroke-width="2"/>${bulbs}`;
}

export function drawArena(teamColor: string, seed: number): string {
  const trusses = drawRepeated(4, (index) => {
    const y = 70 + index * 42;
    return `<path d="M0 ${y}Q600 ${y - 170} 1200 ${y}" stroke-width="${9 - index * 2}"/>`;
  });
  const banners = drawRepeated(7, (index) => {
    const fill = getCyclicItem([teamColor, '#EEF3F7'], index);
    return `<g transform="translate(${212 + index * 120} 92)">
      <path d="M0 0h56v74l-28 18-28-18z" fill="${fill}"/><circle cx="28" cy="36" r="13" fill="#F2B53A"/>
    </g>`;
  });
  const seats = drawRepeated(14, (rowIndex) => {
    const y = 226 + rowIndex * 21;
    return `<path d="M0 ${y}H1200" stroke-dashoffset="${rowIndex * 9}" opacity="${0.35 + rowIndex * 0.045}"/>`;
  });
  const spectators = drawRepeated(70, (index) => {
    const x = PHOTO_WIDTH * getNoise(seed * 100 + index);
    const fill = getCyclicItem(['#DCE6EE', '#F2B53A', '#22303E', '#6FA8DC'], index);
    return `<g transform="translate(${x} ${232 + (index % 9) * 21})">
      <path d="M-7 0v-7a7 7 0 0 1 14 0v7z" fill="${fill}"/><circle cy="-18" r="4.5" fill="#D9A884"/>
    </g>`;
  });

  return `${drawSkyAndGround(['#0C1622', '#263A4F'], ['#263A4F', '#111C28'])}
    <g fill="none" stroke="#3D546B">${trusses}</g>
    <g stroke="${teamColor}" stroke-width="13" stroke-dasharray="17 5">${seats}</g>
    ${spectators}${banners}${drawRepeated(6, (index) => drawLight(100 + index * 200, 48, 13))}`;
}
