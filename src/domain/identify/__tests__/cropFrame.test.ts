import fc from 'fast-check';
import {
  constrainFrame,
  createCenteredFrame,
  createOutlineFrame,
  getFrameRegion,
} from '../cropFrame';

const photo = { width: 1500, height: 2000 };

describe('crop frame', () => {
  it('covers the whole photo by default', () => {
    expect(getFrameRegion(createCenteredFrame(photo), photo)).toEqual({
      x: 0,
      y: 0,
      ...photo,
    });
  });

  it('maps the camera outline through a preview that crops the photo', () => {
    const frame = createOutlineFrame(photo, { width: 250, height: 500 });
    expect(getFrameRegion(frame, photo)).toEqual({
      x: 390,
      y: 640,
      width: 720,
      height: 720,
    });
  });

  it('keeps any frame inside the photo', () => {
    const coordinate = fc.double({ min: -5000, max: 5000, noNaN: true });
    fc.assert(
      fc.property(
        fc.record({
          centerX: coordinate,
          centerY: coordinate,
          side: coordinate,
        }),
        frame => {
          const { x, y, width, height } = getFrameRegion(
            constrainFrame(frame, photo),
            photo,
          );
          expect(
            Math.min(x, y, photo.width - x - width, photo.height - y - height),
          ).toBeGreaterThanOrEqual(0);
        },
      ),
      { seed: 1 },
    );
  });
});
