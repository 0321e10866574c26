import { DEFAULT_REFERENCE, resolveReference } from '../references';

it.each([null, 'unknown-coin', 'custom'])(
  'resolves the id %s without a custom length to the default coin',
  referenceId => {
    expect(resolveReference(referenceId, null)).toBe(DEFAULT_REFERENCE);
  },
);

it('resolves a stored custom length', () => {
  expect(resolveReference('custom', 101.6)).toMatchObject({
    kind: 'custom',
    lengthMm: 101.6,
  });
});
