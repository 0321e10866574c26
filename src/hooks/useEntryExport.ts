/** Exports or shares entries. Sensitive coordinates are withheld unless enabled for one export. */
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useDevice } from '../context/DependencyContext';
import {
  hasSensitiveCoordinates,
  withholdSensitiveCoordinates,
} from '../domain/journal/entrySpecies';
import {
  exportEntries,
  shareEntry,
  type ExportFormat,
} from '../services/journalExportService';
import type { JournalEntry } from '../types/journal';
import type { SpeciesIndex } from '../types/species';
import { useSetting } from './useSettings';
import { useSpeciesIndex } from './useSpeciesIndex';

export interface EntryExport {
  /** False while the species' current statuses load and while an export runs. */
  isReady: boolean;
  sensitiveCount: number;
  includesSensitiveCoordinates: boolean;
  setIncludesSensitiveCoordinates(isIncluded: boolean): void;
  /** `text` shares the first entry with its photos. */
  startExport(format: ExportFormat | 'text'): void;
}

const NO_SPECIES: SpeciesIndex['speciesById'] = new Map();

export function useEntryExport(entries: readonly JournalEntry[]): EntryExport {
  const device = useDevice();
  const unitSystem = useSetting('unitSystem');
  const indexQuery = useSpeciesIndex();
  const speciesById = indexQuery.data?.speciesById ?? NO_SPECIES;
  const [includesSensitiveCoordinates, setIncludesSensitiveCoordinates] =
    useState(false);
  const sensitiveCount = useMemo(
    () =>
      entries.filter(entry => hasSensitiveCoordinates(entry, speciesById))
        .length,
    [entries, speciesById],
  );

  const mutation = useMutation({
    mutationFn: (format: ExportFormat | 'text') => {
      const exportedEntries = includesSensitiveCoordinates
        ? entries
        : entries.map(entry =>
            withholdSensitiveCoordinates(entry, speciesById),
          );
      return format === 'text'
        ? shareEntry(device, exportedEntries[0], unitSystem)
        : exportEntries(device, exportedEntries, format, unitSystem);
    },
    onError: () =>
      device.dialog.showMessage(
        'Not shared',
        'The file could not be prepared. Check that the phone has free space, then try again.',
      ),
    onSettled: () => setIncludesSensitiveCoordinates(false),
  });

  return {
    isReady: !indexQuery.isPending && !mutation.isPending,
    sensitiveCount,
    includesSensitiveCoordinates,
    setIncludesSensitiveCoordinates,
    startExport: mutation.mutate,
  };
}
