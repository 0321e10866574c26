/** How many entries and photos the journal holds, and their approximate size. */
import { useQuery } from '@tanstack/react-query';
import { sum } from 'd3-array';
import { useDevice } from '../context/DependencyContext';
import { readPhotoSizes } from '../services/journalPhotoService';
import { useJournalEntries } from './useJournalEntries';

interface JournalUsage {
  entryCount: number;
  photoCount: number;
  /** Undefined until the photo directory has been read. */
  sizeBytes: number | undefined;
}

export function useJournalUsage(): JournalUsage {
  const { fileSystem } = useDevice();
  const entries = useJournalEntries();
  const entryCount = entries.length;
  const photoCount = sum(entries, entry => entry.photoUris.length);
  const sizeQuery = useQuery({
    queryKey: ['journalSizeBytes', entryCount, photoCount],
    queryFn: async () => {
      const photoSizes = await readPhotoSizes(fileSystem);
      const recordSizes = entries.map(entry => JSON.stringify(entry).length);
      return sum([...photoSizes.values(), ...recordSizes]);
    },
  });
  return { entryCount, photoCount, sizeBytes: sizeQuery.data };
}
