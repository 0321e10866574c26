import { createTestEntry } from '../../../../test/factories/journalEntry';
import { partitionEntries } from '../archiveLayout';

function createEntries(entryCount: number, photoUris: string[]) {
  return Array.from({ length: entryCount }, () =>
    createTestEntry({ photoUris }),
  );
}

describe('partitionEntries', () => {
  it('returns one empty part for an empty journal', () => {
    expect(partitionEntries([], new Map())).toEqual([[]]);
  });

  it('splits a journal that exceeds the archive size limit', () => {
    const parts = partitionEntries(
      createEntries(5, ['a.jpg']),
      new Map([['a.jpg', 0.8e9]]),
    );
    expect(parts.map(part => part.length)).toEqual([2, 2, 1]);
  });

  it('splits a journal that exceeds the member count limit', () => {
    const entries = createEntries(12_000, Array(6).fill('a.jpg'));
    expect(partitionEntries(entries, new Map([['a.jpg', 1]]))).toHaveLength(2);
  });
});
