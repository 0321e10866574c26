/** The preview's VideoPlayer: YouTube's embed with live services, and a sample card otherwise. */
import type { ReactElement } from 'react';
import type { VideoPlayerProps } from '../../../src/types/deviceViews';
import { readPreviewSettings } from '../previewSettings';

export default function BrowserVideoPlayer({
  videoId,
  width,
  height,
  onError,
}: VideoPlayerProps): ReactElement {
  if (readPreviewSettings().usesLiveServices) {
    return (
      <iframe
        title="YouTube player"
        className="video-player"
        src={`https://www.youtube.com/embed/${videoId}`}
        width={width}
        height={height}
        allowFullScreen
      />
    );
  }
  return (
    <div className="video-player" style={{ width, height }}>
      <strong>Sample player</strong>
      <span>A phone plays YouTube video {videoId} here.</span>
      <button onClick={onError}>Simulate a removed video</button>
    </div>
  );
}
