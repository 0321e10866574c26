/** Video cards. A player is mounted only after a tap, one at a time, while the screen has focus. */
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { buildVideoSearchUrl } from '../../domain/media/youTubeLinks';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { Video } from '../../types/media';
import LinkCard from '../common/LinkCard';
import VideoPlayerCard from './VideoPlayerCard';

export interface VideoListProps {
  videos: readonly Video[];
  /** The query of the "More on YouTube" link. */
  searchText: string;
}

export default function VideoList({
  videos,
  searchText,
}: VideoListProps): ReactElement {
  const openLink = useOpenLink();
  const [activeUrl, setActiveUrl] = useState<string | null>(null);
  useFocusEffect(useCallback(() => () => setActiveUrl(null), []));
  return (
    <>
      {videos.map(video =>
        video.videoUrl === activeUrl ? (
          <VideoPlayerCard
            key={video.videoUrl}
            video={video}
            onClose={() => setActiveUrl(null)}
          />
        ) : (
          <LinkCard
            key={video.videoUrl}
            icon="play-circle-outline"
            title={video.title}
            subtitle={video.channel ? `${video.channel} on YouTube` : 'YouTube'}
            onPress={() => setActiveUrl(video.videoUrl)}
          />
        ),
      )}
      <LinkCard
        icon="magnify"
        title="More on YouTube"
        isExternal
        onPress={() => openLink(buildVideoSearchUrl(searchText))}
      />
    </>
  );
}
