/** Loads content/status-pdfs/<species id>.pdf, each of which replaces that species' generated sheet. */
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  isCompletePdf,
  PDF_TRAILER_LENGTH,
  SIGNATURE_LENGTH,
} from '../../src/domain/media/fileSignatures';
import { assertNoIssues, type ContentIssue } from '../content/ContentError';
import type { ContentSource } from '../content/contentSource';
import { listFileKeys } from '../drawings/drawingFiles';
import { loadSpecies, SPECIES_FILE_NAME } from '../species/loadSpecies';

const SUBDIRECTORY = 'status-pdfs';

export function loadSuppliedPdfs(source: ContentSource): Map<string, Buffer> {
  const bytesBySpeciesId = new Map<string, Buffer>();
  if (!existsSync(path.join(source.directory, SUBDIRECTORY))) {
    return bytesBySpeciesId;
  }
  const speciesIds = new Set(
    source.loadOnce(loadSpecies).species.map(({ id }) => id),
  );
  const issues: ContentIssue[] = [];
  for (const speciesId of listFileKeys(source, SUBDIRECTORY, '.pdf')) {
    const fileName = `${SUBDIRECTORY}/${speciesId}.pdf`;
    const bytes = readFileSync(path.join(source.directory, fileName));
    const header = bytes.toString('latin1', 0, SIGNATURE_LENGTH);
    const trailer = bytes.subarray(-PDF_TRAILER_LENGTH).toString('latin1');
    if (!speciesIds.has(speciesId)) {
      issues.push({
        fileName,
        message: `id "${speciesId}" is not in ${SPECIES_FILE_NAME}`,
      });
    }
    if (!isCompletePdf(header, trailer)) {
      issues.push({ fileName, message: 'the file is not a complete PDF' });
    }
    bytesBySpeciesId.set(speciesId, bytes);
  }
  assertNoIssues(issues);
  return bytesBySpeciesId;
}
