/** Videos, sound recordings and keys of files in media storage. */
import { z } from 'zod';

/** Segments cannot start with a dot, so a key cannot leave its directory or name a hidden file. */
const MEDIA_KEY_PATTERN = /^[a-z0-9][\w.-]*(\/[a-z0-9][\w.-]*)*$/i;

/** The player writes the id into a script unescaped, so only its 11 safe characters pass. */
const VIDEO_URL_PATTERN = /^https:\/\/www\.youtube\.com\/watch\?v=[\w-]{11}$/;

export const mediaKeySchema = z.string().regex(MEDIA_KEY_PATTERN, {
  error: ({ input }) =>
    `mediaKey must be a relative path of plain ASCII names, received "${input}"`,
});

export const videoUrlSchema = z
  .string()
  .regex(
    VIDEO_URL_PATTERN,
    'expected https://www.youtube.com/watch?v= and an 11-character id',
  );

export const videoSchema = z.object({
  videoUrl: videoUrlSchema,
  title: z.string(),
  channel: z.string().nullable(),
});
export type Video = z.infer<typeof videoSchema>;

export interface SpeciesMedia {
  statusPdfKey: string;
  videos: Video[];
}

export interface SoundRecording {
  /** The Xeno-canto catalog number, in digits. */
  id: string;
  /** Such as "song" or "alarm call"; may be empty. */
  soundType: string;
  recordist: string;
  country: string;
  /** "A" (best) to "E"; any other text means unrated. */
  quality: string;
  durationSeconds: number;
  pageUrl: string;
  audioUrl: string;
  /** In lower case, without the dot. */
  fileExtension: string;
  licenseUrl: string;
}
