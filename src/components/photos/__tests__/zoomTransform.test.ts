import { clampTransform, scaleTransform } from '../zoomTransform';

const FRAME = { width: 400, height: 800 };
const FRAME_CENTER = { x: 200, y: 400 };
const LANDSCAPE_PHOTO = { width: 1600, height: 1200 };
const IDENTITY = { scale: 1, x: 0, y: 0 };

describe('scaleTransform', () => {
  it('keeps the focus point in place', () => {
    const transform = scaleTransform(IDENTITY, 2, { x: 300, y: 350 }, FRAME);

    expect(transform).toEqual({ scale: 2, x: -100, y: 50 });
  });

  it.each([
    [0.5, 1],
    [10, 4],
  ])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
    expect(scaleTransform(IDENTITY, factor, FRAME_CENTER, FRAME).scale).toBe(expectedScale);
  });
});

describe('clampTransform', () => {
  it("stops the photo's edge at the frame's edge", () => {
    expect(clampTransform({ scale: 2, x: -500, y: 0 }, LANDSCAPE_PHOTO, FRAME).x).toBe(-200);
  });

  it('centers the photo along an axis that it does not overflow', () => {
    expect(clampTransform({ scale: 2, x: 0, y: 90 }, LANDSCAPE_PHOTO, FRAME).y).toBe(0);
  });
});
