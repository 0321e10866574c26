/** Downloads a recording, checks that it is audio, and loads it. Clips are kept until the next launch. */
import type { AudioPlayer, DeviceAdapters } from '../types/device';
import type { SoundRecording } from '../types/media';
import type { FileSystemAdapter } from '../types/storage';
import { downloadVerifiedFile } from './downloadService';
import { isAudioFile } from './fileFormatService';

const MAX_CLIP_SIZE_BYTES = 40_000_000;

function getClipDirectory(fileSystem: FileSystemAdapter): string {
  return `${fileSystem.cacheDirectory}/sounds`;
}

export async function loadClipPlayer(
  { fileSystem, audio }: Pick<DeviceAdapters, 'fileSystem' | 'audio'>,
  { id, audioUrl, fileExtension }: SoundRecording,
  signal: AbortSignal,
): Promise<AudioPlayer> {
  const clipPath = `${getClipDirectory(fileSystem)}/XC${id}.${fileExtension}`;
  if ((await fileSystem.getFileSize(clipPath)) === null) {
    await downloadVerifiedFile(fileSystem, {
      url: audioUrl,
      destinationPath: clipPath,
      maxSizeBytes: MAX_CLIP_SIZE_BYTES,
      verifyFile: (path, sizeBytes) => isAudioFile(fileSystem, path, sizeBytes),
      signal,
    });
  }
  try {
    return await audio.loadPlayer(clipPath);
  } catch (error) {
    await fileSystem.deletePath(clipPath);
    throw error;
  }
}

export function deleteSoundClips(fileSystem: FileSystemAdapter): Promise<void> {
  return fileSystem.deletePath(getClipDirectory(fileSystem));
}
