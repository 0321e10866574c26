import { parseLength } from '../parseLength';

describe('parseLength', () => {
  it.each([
    ['65', 65],
    [' 65 MM ', 65],
    ['6,5 cm', 65],
    ['6.5cm', 65],
    ['.5 m', 500],
    ['65.', 65],
    ['2 1/2 in', 63.5],
    ['2-1/2"', 63.5],
    ['2½″', 63.5],
    ['2 ½ inches', 63.5],
    ['2.5 in.', 63.5],
    ['1/2”', 12.7],
    ['1 ft', 304.8],
  ])('parses "%s" as %d mm', (text, lengthMm) => {
    expect(parseLength(text, 'metric', 1000)).toEqual({
      status: 'valid',
      lengthMm,
    });
  });

  it('parses a bare number as inches in the imperial system', () => {
    expect(parseLength('2', 'imperial', 1000)).toEqual({
      status: 'valid',
      lengthMm: 50.8,
    });
  });

  it('reports blank text as empty', () => {
    expect(parseLength('  ', 'metric', 1000)).toEqual({ status: 'empty' });
  });

  it.each(['big', '-5', '60-70', '6 5', '1/0', '5 kg', '6..5', '0', '2 m'])(
    'rejects "%s"',
    text => {
      expect(parseLength(text, 'metric', 1000).status).toBe('invalid');
    },
  );

  it('names both readings of an ambiguous comma', () => {
    expect(parseLength('1,200 mm', 'metric', 5000).message).toContain(
      '1200 or 1.200',
    );
  });
});
