import { listTopMatches, summarizeMatches } from '../sizeMatches';

function createMatch(commonName, type, shape, mismatchedTraits = []) {
  return { species: { commonName, type }, foot: { shape }, mismatchedTraits };
}

const MATCHES = [
  createMatch('Sheep', 'mammal', 'bluntHoof'),
  createMatch('Coyote', 'mammal', 'ovalPaw'),
  createMatch('Beaver', 'mammal', 'webbed'),
  createMatch('Mallard', 'bird', 'webbed', ['width']),
];

it.each([
  ['paw', ['Coyote', 'Beaver']],
  ['hoof', ['Sheep']],
  ['bird', ['Mallard']],
])('lists the matches of the foot type %s', (filter, expectedNames) => {
  expect(
    listTopMatches(MATCHES, filter).map(match => match.species.commonName),
  ).toEqual(expectedNames);
});

it('summarizes the best full match of each foot type', () => {
  expect(summarizeMatches(MATCHES)).toBe('Paw: Coyote · Hoof: Sheep');
});
