export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the photo's center from the frame's center. */
export interface ZoomTransform extends Point {
  scale: number;
}

export const MIN_ZOOM_SCALE = 1;
const MAX_ZOOM_SCALE = 4;

/** Multiplies the scale by `factor`, keeping what is at `focus` (in frame coordinates) in place. */
export function scaleTransform(
  { scale, x, y }: ZoomTransform,
  factor: number,
  focus: Point,
  frame: Size,
): ZoomTransform {
  'worklet';
  const nextScale = Math.min(Math.max(scale * factor, MIN_ZOOM_SCALE), MAX_ZOOM_SCALE);
  const focusX = focus.x - frame.width / 2;
  const focusY = focus.y - frame.height / 2;
  return {
    scale: nextScale,
    x: focusX + ((x - focusX) * nextScale) / scale,
    y: focusY + ((y - focusY) * nextScale) / scale,
  };
}

/** Limits the offset, so that a photo fitted into `frame` moves only as far as it overflows. */
export function clampTransform(
  { scale, x, y }: ZoomTransform,
  photo: Size,
  frame: Size,
): ZoomTransform {
  'worklet';
  const shownScale = scale * Math.min(frame.width / photo.width, frame.height / photo.height);
  const maxX = Math.max(0, (photo.width * shownScale - frame.width) / 2);
  const maxY = Math.max(0, (photo.height * shownScale - frame.height) / 2);
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}
