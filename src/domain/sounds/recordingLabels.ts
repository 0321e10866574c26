/** User-facing text of a sound recording. */
import type { SoundRecording } from '../../types/media';

const UNKNOWN_SOUND_TYPES = ['', 'uncertain'];
const LICENSE_URL_PATTERN =
  /creativecommons\.org\/(?:licenses|publicdomain)\/([a-z-]+)\/([\d.]+)/;

export function formatRecordingTitle({ soundType }: SoundRecording): string {
  return UNKNOWN_SOUND_TYPES.includes(soundType)
    ? 'Recording'
    : soundType[0].toUpperCase() + soundType.slice(1);
}

export function formatDuration(durationSeconds: number): string {
  const seconds = String(durationSeconds % 60).padStart(2, '0');
  return `${Math.floor(durationSeconds / 60)}:${seconds}`;
}

export function formatLicenseName(licenseUrl: string): string {
  const match = LICENSE_URL_PATTERN.exec(licenseUrl);
  if (!match) {
    return 'Licence';
  }
  const [, terms, version] = match;
  return terms === 'zero'
    ? `CC0 ${version}`
    : `CC ${terms.toUpperCase()} ${version}`;
}
