import sharp from 'sharp';

const GAP_PX = 20;
const BACKGROUND_COLOR = '#56616B';

export interface Screenshot {
  png: Buffer;
  width: number;
  height: number;
}

/** Writes `screenshots` side by side into one PNG file. */
export async function writeContactSheet(
  screenshots: Screenshot[],
  outputPath: string,
): Promise<void> {
  const layers = [];
  let width = GAP_PX;
  for (const screenshot of screenshots) {
    layers.push({ input: screenshot.png, left: width, top: GAP_PX });
    width += screenshot.width + GAP_PX;
  }
  const height = Math.max(...screenshots.map((screenshot) => screenshot.height)) + 2 * GAP_PX;

  await sharp({ create: { width, height, channels: 3, background: BACKGROUND_COLOR } })
    .composite(layers)
    .toFile(outputPath);
}
