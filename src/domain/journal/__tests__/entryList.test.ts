import { createTestEntry } from '../../../../test/factories/journalEntry';
import { filterEntries, sortEntriesNewestFirst } from '../entryList';

describe('filterEntries', () => {
  it.each([
    ['white tailed', 'A white-tailed deer'],
    ['white-tailed', 'A white tailed deer'],
    ['grevys', 'Grévy’s zebra'],
    ['MUD creek', 'Creek (mud)'],
  ])('matches the query %j with the text %j', (query, text) => {
    expect(
      filterEntries([createTestEntry({ text })], null, query),
    ).toHaveLength(1);
  });

  it('requires every word of the query', () => {
    const entries = [createTestEntry({ text: 'Creek' })];
    expect(filterEntries(entries, null, 'creek otter')).toEqual([]);
  });
});

it('orders entries with the same observation time by creation time', () => {
  const olderEntry = createTestEntry({ createdAt: '2025-01-01T00:00:00.000Z' });
  const newerEntry = createTestEntry({ createdAt: '2025-01-02T00:00:00.000Z' });
  expect(sortEntriesNewestFirst([olderEntry, newerEntry])).toEqual([
    newerEntry,
    olderEntry,
  ]);
});
