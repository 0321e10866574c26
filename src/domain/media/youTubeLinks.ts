/** Reads and builds YouTube URLs. */
import { videoUrlSchema } from '../../types/media';

/** Null for anything but a YouTube watch URL. */
export function parseVideoId(videoUrl: string): string | null {
  return videoUrlSchema.safeParse(videoUrl).success
    ? videoUrl.split('=')[1]
    : null;
}

export function buildVideoSearchUrl(searchText: string): string {
  return `https://www.youtube.com/results?search_query=${encodeURIComponent(
    searchText,
  )}`;
}
