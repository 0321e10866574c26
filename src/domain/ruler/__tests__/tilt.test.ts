import { calculateBubbleOffset, calculateTiltDegrees, isTilted } from '../tilt';

it.each([
  [0, { x: 0, y: 0, z: 1 }],
  [30, { x: 0.5, y: 0, z: 0.866 }],
  [180, { x: 0, y: 0, z: -1 }],
])(
  'calculates %i degrees for the up vector %j',
  (expectedDegrees, upVector) => {
    expect(calculateTiltDegrees(upVector)).toBe(expectedDegrees);
  },
);

it('reports a tilt only above 15 degrees', () => {
  expect([undefined, 15, 16].map(isTilted)).toEqual([false, false, true]);
});

it('moves the bubble to the top rim when the phone is upright', () => {
  expect(calculateBubbleOffset({ x: 0, y: 1, z: 0 })).toEqual({
    x: expect.closeTo(0),
    y: -1,
  });
});
