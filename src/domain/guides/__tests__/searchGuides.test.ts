import { createGuideSummary } from '../../../../test/factories/guide';
import { createSearchEntry, searchGuides } from '../searchGuides';

const ENTRIES = [
  createSearchEntry(createGuideSummary('rivers', { title: 'Rivers' }), [
    'An otter slides in snow.',
    'A fox keeps dry.',
  ]),
  createSearchEntry(createGuideSummary('hunters', { title: 'Hunters' }), [
    'A fox listens.',
    'The fox pounces in snow.',
    'Snow hides the vole.',
  ]),
  createSearchEntry(
    createGuideSummary('winter', { title: 'Tracking in snow' }),
    ['Adélie penguins toboggan.'],
  ),
];

function searchIds(query) {
  return searchGuides(ENTRIES, query).map(({ guide }) => guide.id);
}

it('ranks a title match first', () => {
  expect(searchIds('snow')[0]).toBe('winter');
});

it('ranks text matches by the number of matching sentences', () => {
  expect(searchIds('fox')).toEqual(['hunters', 'rivers']);
});

it('requires every word of the query', () => {
  expect(searchIds('fox otter')).toEqual(['rivers']);
});

it('matches the start of a word', () => {
  expect(searchIds('pounc')).toEqual(['hunters']);
});

it('does not match the middle of a word', () => {
  expect(searchIds('ounces')).toEqual([]);
});

it.each(['otters', 'foxes'])('finds the singular of %s', query => {
  expect(searchIds(query)).toContain('rivers');
});

it('ignores case and accents', () => {
  expect(searchIds('ADELIE')).toEqual(['winter']);
});

it('returns nothing for punctuation alone', () => {
  expect(searchIds('(*')).toEqual([]);
});

it('uses the sentence with the most query words as the excerpt', () => {
  expect(searchGuides(ENTRIES, 'snow fox')[0].excerpt).toBe(
    'The fox pounces in snow.',
  );
});
