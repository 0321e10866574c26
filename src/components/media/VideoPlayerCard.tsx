/** The mounted player of one video. It offers the browser when the video cannot play. */
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DependencyContext';
import { parseVideoId } from '../../domain/media/youTubeLinks';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useOpenLink } from '../../hooks/useOpenLink';
import { RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { Video } from '../../types/media';
import AppText from '../common/AppText';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import Notice from '../common/Notice';

interface VideoPlayerCardProps {
  video: Video;
  onClose: () => void;
}

const ASPECT_RATIO = 16 / 9;
/** YouTube's minimum for an embedded player. */
const MIN_PLAYER_HEIGHT = 200;

export default function VideoPlayerCard({
  video,
  onClose,
}: VideoPlayerCardProps): ReactElement {
  const styles = useStyles();
  const { VideoPlayer } = useDevice();
  const { innerWidth } = useContentWidth();
  const openLink = useOpenLink();
  const [hasFailed, setHasFailed] = useState(false);
  const videoId = parseVideoId(video.videoUrl);

  if (hasFailed || videoId === null) {
    return (
      <Notice
        icon="video-off-outline"
        title="This video can’t play here"
        message={`“${video.title}” may have been removed, or may play only on YouTube.`}
      >
        <Button
          label="Open in browser"
          icon="open-in-new"
          variant="secondary"
          onPress={() => openLink(video.videoUrl)}
        />
      </Notice>
    );
  }
  return (
    <View style={styles.card}>
      <VideoPlayer
        videoId={videoId}
        width={innerWidth}
        height={Math.max(
          Math.round(innerWidth / ASPECT_RATIO),
          MIN_PLAYER_HEIGHT,
        )}
        onError={() => setHasFailed(true)}
      />
      <View style={styles.titleRow}>
        <AppText variant="cardTitle" style={styles.title}>
          {video.title}
        </AppText>
        <IconButton icon="close" label="Close video" onPress={onClose} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderRadius: RADII.medium,
      backgroundColor: colors.card,
    },
    titleRow: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: SPACING.sm,
      paddingLeft: SPACING.card,
    },
    title: { flex: 1 },
  }),
);
