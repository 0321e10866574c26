import { parseVideoId } from '../youTubeLinks';

it('reads an id that starts with a hyphen', () => {
  expect(parseVideoId('https://www.youtube.com/watch?v=-abc_DEF123')).toBe(
    '-abc_DEF123',
  );
});

it.each([
  'https://www.youtube.com/watch?v=short',
  "https://www.youtube.com/watch?v=abc'+def+'g",
  'https://videos.test/watch?v=abcdefghijk',
])('finds no id in %s', videoUrl => {
  expect(parseVideoId(videoUrl)).toBeNull();
});
