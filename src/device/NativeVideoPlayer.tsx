/** The YouTube player, loaded from local HTML instead of the library author's web page. */
import { useEffect, type ReactElement } from 'react';
import YoutubePlayer from 'react-native-youtube-iframe';
import type { VideoPlayerProps } from '../types/deviceViews';

/** YouTube rejects an embed without a referrer, and asks apps to send their app id as one. */
const REFERRER_URL = 'https://app.pugmark.guide';
/** The library interpolates `videoId` into a script without escaping it. */
const VIDEO_ID_PATTERN = /^[\w-]{11}$/;

export default function NativeVideoPlayer({
  videoId,
  width,
  height,
  onError,
}: VideoPlayerProps): ReactElement | null {
  const isValidId = VIDEO_ID_PATTERN.test(videoId);
  useEffect(() => {
    if (!isValidId) {
      onError();
    }
  }, [isValidId, onError]);

  if (!isValidId) {
    return null;
  }
  return (
    <YoutubePlayer
      videoId={videoId}
      width={width}
      height={height}
      useLocalHTML
      baseUrlOverride={REFERRER_URL}
      webViewProps={{ incognito: true }}
      onError={() => onError()}
    />
  );
}
