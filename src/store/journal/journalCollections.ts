/** The journal's persisted collections, each keyed by entry id. */
import { backupMarkerSchema } from '../../types/backup';
import {
  JOURNAL_FORMAT_VERSION,
  journalDraftSchema,
  journalEntrySchema,
} from '../../types/journal';
import { createCollection } from '../persistence/collection';

export const journalCollection = createCollection({
  name: 'journal',
  version: JOURNAL_FORMAT_VERSION,
  parseRecord: value => journalEntrySchema.parse(value),
});

export const journalDraftsCollection = createCollection({
  name: 'journalDrafts',
  version: 1,
  parseRecord: value => journalDraftSchema.parse(value),
});

export const backupMarkersCollection = createCollection({
  name: 'backupMarkers',
  version: 1,
  parseRecord: value => backupMarkerSchema.parse(value),
});
