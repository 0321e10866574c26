/** Reads content/photos.csv and rejects rows without a usable credit or license. */
import { group } from 'd3-array';
import { z } from 'zod';
import { PHOTO_KINDS } from '../../src/types/photo';
import { assertNoIssues } from '../content/ContentError';
import type { ContentSource } from '../content/contentSource';
import {
  createEnumCell,
  createNullableCell,
  textCell,
} from '../content/csvCells';
import { readCsvTable, type CsvRow } from '../content/readCsvTable';
import { checkUniqueColumn } from '../content/rowIssues';

/** NoDerivatives is included because thumbnails and heroes are cropped. */
const RESTRICTED_LICENSE_PATTERN = /\b(nc|nd)\b|non.?commercial|no.?deriv/i;

export function isRemoteImage(image: string): boolean {
  return /^https?:\/\//i.test(image);
}

const photoRowSchema = z
  .object({
    /** A scientific name, or a park's id. */
    subject: textCell,
    kind: createEnumCell(PHOTO_KINDS),
    /** A URL, or a file path that is absolute or relative to the content directory. */
    image: textCell.refine(
      image => !isRemoteImage(image) || URL.canParse(image),
      'expected a valid URL',
    ),
    author: textCell,
    license: textCell.refine(
      license => !RESTRICTED_LICENSE_PATTERN.test(license),
      'the license must allow commercial use and cropping',
    ),
    sourcePage: createNullableCell(
      z.url({ protocol: /^https?$/, error: 'expected an http or https URL' }),
    ),
  })
  .refine(row => row.sourcePage !== null || !isRemoteImage(row.image), {
    path: ['sourcePage'],
    error: 'a value is required when image is a URL',
  });

export type PhotoRow = CsvRow<z.output<typeof photoRowSchema>>;

export function readPhotoTable(source: ContentSource): PhotoRow[] {
  const rows = readCsvTable(source, 'photos.csv', photoRowSchema);
  assertNoIssues(
    [...group(rows, row => row.subject).values()].flatMap(subjectRows =>
      checkUniqueColumn(subjectRows, 'image'),
    ),
  );
  return rows;
}
