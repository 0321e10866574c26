/** One recording: its play button, its recordist, and links to its license and catalog page. */
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  formatDuration,
  formatLicenseName,
  formatRecordingTitle,
} from '../../domain/sounds/recordingLabels';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { PlaybackStatus } from '../../hooks/useSoundPlayback';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import type { SoundRecording } from '../../types/media';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

interface RecordingCardProps {
  recording: SoundRecording;
  status: PlaybackStatus | 'idle';
  onToggle: () => void;
}

const ACTION_LABELS: Record<RecordingCardProps['status'], string> = {
  idle: 'Play',
  loading: 'Cancel',
  playing: 'Pause',
  paused: 'Play',
  failed: 'Retry',
};

export default function RecordingCard({
  recording,
  status,
  onToggle,
}: RecordingCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const openLink = useOpenLink();
  const title = formatRecordingTitle(recording);
  const catalogNumber = `XC${recording.id}`;
  const links = [
    {
      label: formatLicenseName(recording.licenseUrl),
      url: recording.licenseUrl,
    },
    { label: catalogNumber, url: recording.pageUrl },
  ];
  return (
    <Card style={styles.card}>
      <Touchable
        role="button"
        aria-label={`${ACTION_LABELS[status]} ${title}, ${catalogNumber}`}
        onPress={onToggle}
        style={styles.playButton}
      >
        {status === 'loading' ? (
          <ActivityIndicator aria-hidden color={colors.onPrimary} />
        ) : (
          <Icon
            name={status === 'playing' ? 'pause' : 'play'}
            size={26}
            color="onPrimary"
          />
        )}
      </Touchable>
      <View style={styles.texts}>
        <AppText variant="cardTitle">{`${title} · ${formatDuration(
          recording.durationSeconds,
        )}`}</AppText>
        <AppText variant="detail" color="secondaryText">
          {[recording.recordist, recording.country].filter(Boolean).join(' · ')}
        </AppText>
        {status === 'failed' && (
          <AppText role="alert" variant="detail" color="error">
            This recording didn’t load. Tap play to try again.
          </AppText>
        )}
        <View style={styles.links}>
          {links.map(({ label, url }) => (
            <Touchable
              key={label}
              role="link"
              aria-label={label}
              onPress={() => openLink(url)}
              style={styles.link}
            >
              <AppText
                variant="detail"
                color="heading"
                style={styles.linkLabel}
              >
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: 12,
      paddingBottom: 0,
    },
    playButton: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: MIN_TOUCH_SIZE / 2,
      backgroundColor: colors.primary,
    },
    texts: { flex: 1 },
    links: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: SPACING.gutter,
      marginTop: -SPACING.sm,
    },
    link: { justifyContent: 'center' },
    linkLabel: { textDecorationLine: 'underline' },
  }),
);
