import { getMediaFileName, getMediaUrl, removeContentHash } from '../mediaKey';

const UNSAFE_KEYS = [
  '',
  '..',
  '../journal.pdf',
  'status/../../fox.pdf',
  '/status/fox.pdf',
  'status//fox.pdf',
  'status\\fox.pdf',
  '%2e%2e/fox.pdf',
  'fox.pdf?query',
  'https://other.test/fox.pdf',
  'fox.pdf\n',
];

it.each(UNSAFE_KEYS)('builds no URL for the key %p', mediaKey => {
  expect(() => getMediaUrl('https://media.test', mediaKey)).toThrow(
    'mediaKey must be',
  );
});

it.each(UNSAFE_KEYS)('builds no file name for the key %p', mediaKey => {
  expect(() => getMediaFileName(mediaKey)).toThrow('mediaKey must be');
});

it('flattens the directories of a key into its file name', () => {
  expect(getMediaFileName('status/fox.0a1b.pdf')).toBe('status+fox.0a1b.pdf');
});

it('removes only the hash from a key', () => {
  expect(removeContentHash('status/vulpes-vulpes.0a1b2c3d4e.pdf')).toBe(
    'status/vulpes-vulpes.pdf',
  );
});
