/** Searches Xeno-canto v3 for a species' recordings. */
import { parseRecordingsResponse } from '../domain/sounds/parseRecordingsResponse';
import {
  buildRecordingsQuery,
  selectBestRecordings,
} from '../domain/sounds/selectRecordings';
import type { AppConfig } from '../types/config';
import type { SoundRecording } from '../types/media';
import { sendRequest } from './httpClient';

export type RecordingSearchResult =
  | { status: 'found'; recordings: SoundRecording[] }
  | { status: 'keyMissing' | 'keyRejected' };

const SEARCH_TIMEOUT_MS = 15_000;
/** The smallest page that the service accepts. */
const PAGE_SIZE = 50;

export async function searchRecordings(
  {
    xenoCantoUrl,
    xenoCantoApiKey,
  }: Pick<AppConfig, 'xenoCantoUrl' | 'xenoCantoApiKey'>,
  soundQuery: string,
): Promise<RecordingSearchResult> {
  if (xenoCantoApiKey === null) {
    return { status: 'keyMissing' };
  }
  const response = await sendRequest(
    {
      url: `${xenoCantoUrl}/api/3/recordings`,
      params: {
        query: buildRecordingsQuery(soundQuery),
        key: xenoCantoApiKey,
        per_page: PAGE_SIZE,
      },
      validateStatus: statusCode => statusCode === 200 || statusCode === 401,
    },
    SEARCH_TIMEOUT_MS,
  ).catch((error: Error) => {
    // An axios error holds the request and so the key; only its message is passed on.
    throw new Error(`Xeno-canto search failed: ${error.message}`);
  });
  if (response.status === 401) {
    return { status: 'keyRejected' };
  }
  return {
    status: 'found',
    recordings: selectBestRecordings(
      parseRecordingsResponse(response.data, xenoCantoUrl),
    ),
  };
}
