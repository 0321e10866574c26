/**
 * The cache directory of files for the share sheet. The receiving app may read a file
 * after the sheet closes, so files stay until the next export or launch.
 */
import { formatDeviceDate } from '../domain/time/timestamps';
import type { FileSystemAdapter } from '../types/storage';

function getExportDirectory(fileSystem: FileSystemAdapter): string {
  return `${fileSystem.cacheDirectory}/exports`;
}

/** Returns the path of `pugmark-<label>-<today><suffix>`. */
export function getExportPath(
  fileSystem: FileSystemAdapter,
  label: string,
  suffix: string,
): string {
  const date = formatDeviceDate(new Date());
  return `${getExportDirectory(fileSystem)}/pugmark-${label}-${date}${suffix}`;
}

export function deleteExportDirectory(
  fileSystem: FileSystemAdapter,
): Promise<void> {
  return fileSystem.deletePath(getExportDirectory(fileSystem));
}

export async function resetExportDirectory(
  fileSystem: FileSystemAdapter,
): Promise<void> {
  await deleteExportDirectory(fileSystem);
  await fileSystem.createDirectory(getExportDirectory(fileSystem));
}
