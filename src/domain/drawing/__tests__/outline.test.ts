/** Tests the conversion of control points to splines. */
import {
  convertOutlineToPolygon,
  convertOutlineToSvgPath,
  OUTLINE_PATTERN,
} from '../outline';

describe('convertOutlineToSvgPath', () => {
  it('joins corners with straight lines', () => {
    expect(convertOutlineToSvgPath('0,0! 10,0! 10,10!')).toBe(
      'M0,0L10,0L10,10L0,0Z',
    );
  });

  it('reverses a counterclockwise outline so that overlapping parts leave no hole', () => {
    expect(convertOutlineToSvgPath('10,10 10,0 0,0')).toBe(
      convertOutlineToSvgPath('0,0 10,0 10,10'),
    );
  });

  it('emits finite coordinates for a repeated control point', () => {
    expect(convertOutlineToSvgPath('0,0 0,0 10,0 10,10')).not.toContain('NaN');
  });
});

describe('convertOutlineToPolygon', () => {
  it('passes through every control point', () => {
    expect(convertOutlineToPolygon('0,0 40,5 20,30')).toEqual(
      expect.arrayContaining([
        { x: 0, y: 0 },
        { x: 40, y: 5 },
        { x: 20, y: 30 },
      ]),
    );
  });

  it('approximates a circle from a regular hexagon', () => {
    const polygon = convertOutlineToPolygon(
      '0,-100 86.6,-50 86.6,50 0,100 -86.6,50 -86.6,-50',
    );
    const radialErrors = polygon.map(({ x, y }) =>
      Math.abs(Math.hypot(x, y) - 100),
    );
    expect(Math.max(...radialErrors)).toBeLessThan(0.5);
  });
});

describe('OUTLINE_PATTERN', () => {
  it('accepts negative, decimal and corner points', () => {
    expect('-1,0.5 10,0! 10,10').toMatch(OUTLINE_PATTERN);
  });

  it.each([
    '',
    '0,0 1,1',
    '0,0 1,1 2',
    '0,0  1,1 2,2',
    '0,0 1,1 2,2 ',
    'M0,0 1,1 2,2',
  ])('rejects "%s"', outline => {
    expect(outline).not.toMatch(OUTLINE_PATTERN);
  });
});
