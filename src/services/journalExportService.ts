/** Passes CSV files, GPX files and single journal entries to the share sheet. */
import { strToU8 } from 'fflate';
import { formatCsv } from '../domain/journal/csvExport';
import type { ExportedEntry } from '../domain/journal/entrySpecies';
import { formatEntryText } from '../domain/journal/entryText';
import { formatGpx } from '../domain/journal/gpxExport';
import type { DeviceAdapters } from '../types/device';
import type { UnitSystem } from '../types/settings';
import { getExportPath, resetExportDirectory } from './exportDirectoryService';
import { getPhotoPath, hasPhoto } from './journalPhotoService';

export type ExportFormat = keyof typeof EXPORTERS;
type ExportAdapters = Pick<DeviceAdapters, 'fileSystem' | 'sharing'>;

const EXPORTERS = {
  csv: { mimeType: 'text/csv', formatEntries: formatCsv },
  gpx: { mimeType: 'application/gpx+xml', formatEntries: formatGpx },
};

export async function exportEntries(
  { fileSystem, sharing }: ExportAdapters,
  entries: readonly ExportedEntry[],
  format: ExportFormat,
  unitSystem: UnitSystem,
): Promise<void> {
  const { mimeType, formatEntries } = EXPORTERS[format];
  const path = getExportPath(fileSystem, 'notes', `.${format}`);
  await resetExportDirectory(fileSystem);
  await fileSystem.appendBytes(
    path,
    strToU8(formatEntries(entries, unitSystem)),
  );
  await sharing.shareContent({
    title: 'Pugmark notes',
    filePaths: [path],
    mimeType,
  });
}

export async function shareEntry(
  { fileSystem, sharing }: ExportAdapters,
  entry: ExportedEntry,
  unitSystem: UnitSystem,
): Promise<void> {
  await resetExportDirectory(fileSystem);
  const filePaths: string[] = [];
  for (const [index, fileName] of entry.photoUris.entries()) {
    if (await hasPhoto(fileSystem, fileName)) {
      const path = getExportPath(fileSystem, 'photo', `-${index + 1}.jpg`);
      await fileSystem.copyFile(getPhotoPath(fileSystem, fileName), path);
      filePaths.push(path);
    }
  }
  await sharing.shareContent({
    title: entry.speciesName,
    text: formatEntryText(entry, unitSystem),
    filePaths,
    mimeType: filePaths.length > 0 ? 'image/jpeg' : 'text/plain',
  });
}
