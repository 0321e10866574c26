/** Builds journal entries, drafts and their photo files. */
import { randomUUID } from 'node:crypto';
import { convertEntryToFormValues } from '../../src/domain/journal/journalForm';
import {
  createPhotoFileName,
  getPhotoPath,
} from '../../src/services/journalPhotoService';
import type {
  JournalDraft,
  JournalEntry,
  JournalFormValues,
} from '../../src/types/journal';
import type { FakeFileSystem } from '../fakes/FakeFileSystem';

export function createTestEntry(
  overrides: Partial<JournalEntry> = {},
): JournalEntry {
  return {
    id: randomUUID(),
    speciesId: 'vulpes-vulpes',
    speciesName: 'Red Fox',
    scientificName: 'Vulpes vulpes',
    iucnStatus: 'LC',
    createdAt: '2025-04-11T04:35:00.000Z',
    updatedAt: '2025-04-11T04:35:00.000Z',
    observedAt: '2025-04-10T23:30:00-05:00',
    lat: null,
    lon: null,
    text: 'Prints along the creek',
    photoUris: [],
    printLengthMm: null,
    printWidthMm: null,
    strideMm: null,
    foot: null,
    substrate: null,
    gait: null,
    source: 'manual',
    ...overrides,
  };
}

/** Also stores one photo file for each of `photoContents`. */
export function createTestEntryWithPhotos(
  fileSystem: FakeFileSystem,
  photoContents: Array<string | Uint8Array>,
  overrides: Partial<JournalEntry> = {},
): JournalEntry {
  const entry = createTestEntry(overrides);
  const photoUris = photoContents.map(content => {
    const fileName = createPhotoFileName(entry.id);
    fileSystem.writeFile(getPhotoPath(fileSystem, fileName), content);
    return fileName;
  });
  return { ...entry, photoUris };
}

export function createTestDraft(
  entry: JournalEntry = createTestEntry(),
  changes: Partial<JournalFormValues> = {},
): JournalDraft {
  return {
    entryId: entry.id,
    values: { ...convertEntryToFormValues(entry, 'metric'), ...changes },
  };
}
