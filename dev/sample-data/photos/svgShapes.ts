export const PHOTO_WIDTH = 1200;
export const PHOTO_HEIGHT = 800;

/** Returns a number from 0 to 1 that looks random but depends only on `seed`. */
export function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898 + 1) * 43758.5453) % 1;
}

export function drawRepeated(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Defines a top-to-bottom gradient, which a shape uses as `fill="url(#id)"`. */
export function defineGradient(id: string, colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

export const GLOW_GRADIENT = `<radialGradient id="glow">
  <stop stop-color="#FFF3D0" stop-opacity="0.7"/><stop offset="0.35" stop-color="#FFF3D0" stop-opacity="0.18"/>
  <stop offset="1" stop-color="#FFF3D0" stop-opacity="0"/>
</radialGradient>`;

export function drawLight(x: number, y: number, radius: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius * 7}" fill="url(#glow)"/>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="#FFFBEA"/>`;
}
