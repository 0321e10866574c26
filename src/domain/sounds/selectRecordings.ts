/** Builds a species' search query, and picks its best short recordings. */
import { sort } from 'd3-array';
import type { SoundRecording } from '../../types/media';

const MAX_RECORDING_COUNT = 4;
const MIN_DURATION_SECONDS = 3;
const MAX_DURATION_SECONDS = 90;
const PREFERRED_DURATION_SECONDS = 20;
/** An unrated recording ranks with grade C. */
const QUALITY_RANKS = new Map([
  ['A', 0],
  ['B', 1],
  ['D', 3],
  ['E', 4],
]);
const DEFAULT_QUALITY_RANK = 2;

export function buildRecordingsQuery(soundQuery: string): string {
  const unquotedName = soundQuery.replaceAll('"', '');
  return `sp:"${unquotedName}" len:${MIN_DURATION_SECONDS}-${MAX_DURATION_SECONDS}`;
}

/** Ranks by grade, then MP3 (the smallest download), then length. Different sound types come first. */
export function selectBestRecordings(
  recordings: readonly SoundRecording[],
): SoundRecording[] {
  const rankedRecordings = sort(
    recordings,
    ({ quality }) => QUALITY_RANKS.get(quality) ?? DEFAULT_QUALITY_RANK,
    ({ fileExtension }) => (fileExtension === 'mp3' ? 0 : 1),
    ({ durationSeconds }) =>
      Math.abs(durationSeconds - PREFERRED_DURATION_SECONDS),
  );
  const bestOfEachType = rankedRecordings.filter(
    recording =>
      ['A', 'B'].includes(recording.quality) &&
      recording ===
        rankedRecordings.find(
          ({ soundType }) => soundType === recording.soundType,
        ),
  );
  return [...new Set([...bestOfEachType, ...rankedRecordings])].slice(
    0,
    MAX_RECORDING_COUNT,
  );
}
