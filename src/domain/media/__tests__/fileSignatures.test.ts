import { isAudioHeader, isCompletePdf } from '../fileSignatures';

it.each([
  ['tagged MP3', 'ID3\x04'],
  ['untagged MP3', '\xff\xfb\x90'],
  ['WAV', 'RIFF\n\0\0\0WAVE'],
  ['FLAC', 'fLaC'],
])('accepts %s as audio', (_format, header) => {
  expect(isAudioHeader(header)).toBe(true);
});

it.each([
  ['HTML', '<!doctype ht'],
  ['UTF-16 text', '\xff\xfe<\0'],
  ['WebP', 'RIFF\0\0\0\0WEBP'],
])('rejects %s as audio', (_format, header) => {
  expect(isAudioHeader(header)).toBe(false);
});

it('rejects a PDF without its end marker', () => {
  expect(isCompletePdf('%PDF-1.5', 'endobj')).toBe(false);
});
