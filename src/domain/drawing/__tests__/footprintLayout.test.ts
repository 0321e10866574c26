/** Tests how a foot is measured, stretched and split into layers. */
import { createFootDrawing } from '../footDrawing';
import { getFootprintLayers } from '../footprintLayers';
import { calculateFootprintLayout } from '../footprintLayout';

const PAD = { kind: 'pad', outline: '0,20! 50,20! 50,120! 0,120!' } as const;
const CLAW = { kind: 'claw', outline: '25,0! 30,15! 20,15!' } as const;
const HEEL = { kind: 'heel', outline: '20,130! 30,130! 25,140!' } as const;
const drawing = createFootDrawing([PAD, CLAW]);

describe('createFootDrawing', () => {
  it('excludes claws from the measured box', () => {
    expect(drawing.measuredBox.height).toBeCloseTo(100);
  });

  it('includes claws in the bounding box', () => {
    expect(drawing.boundingBox.height).toBeCloseTo(120);
  });

  it('excludes a part whose isMeasured is false', () => {
    const { measuredBox } = createFootDrawing([
      PAD,
      { ...HEEL, isMeasured: false },
    ]);
    expect(measuredBox.height).toBeCloseTo(100);
  });
});

describe('calculateFootprintLayout', () => {
  it('stretches the measured box to the given length and width', () => {
    const { measuredBox } = calculateFootprintLayout(drawing, {
      lengthMm: 60,
      widthMm: 45,
    });
    expect(measuredBox).toMatchObject({
      height: expect.closeTo(60),
      width: expect.closeTo(45),
    });
  });

  it('adds the claws to the total height', () => {
    expect(
      calculateFootprintLayout(drawing, { lengthMm: 60 }).height,
    ).toBeCloseTo(72);
  });

  it('derives a missing width from the length', () => {
    expect(
      calculateFootprintLayout(drawing, { lengthMm: 60 }).measuredBox.width,
    ).toBeCloseTo(30);
  });

  it('derives a missing length from the width', () => {
    expect(
      calculateFootprintLayout(drawing, { widthMm: 10 }).measuredBox.height,
    ).toBeCloseTo(20);
  });

  it.each([0, -5, NaN, Infinity])('rejects a lengthMm of %s', lengthMm => {
    expect(() => calculateFootprintLayout(drawing, { lengthMm })).toThrow(
      `lengthMm must be a positive number, received ${lengthMm}`,
    );
  });
});

describe('getFootprintLayers', () => {
  it('merges parts of equal depth into one path', () => {
    expect(getFootprintLayers(drawing)).toHaveLength(1);
  });

  it('orders shallow parts before deep parts', () => {
    const [firstLayer, secondLayer] = getFootprintLayers(
      createFootDrawing([PAD, HEEL]),
    );
    expect(firstLayer.opacity).toBeLessThan(secondLayer.opacity);
  });
});
