/** Shows the tile map once it has loaded, and the outline map until then or instead. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DependencyContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTileMapStatus } from '../../hooks/useTileMapStatus';
import { RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { MapContent } from '../../types/deviceViews';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import OutlineMap from './OutlineMap';

interface MapPanelProps extends MapContent {
  accessibilityLabel: string;
  /** Enables panning and zooming. Markers can always be tapped. */
  isInteractive?: boolean;
  /** Fills the parent instead of forming a card. */
  isFullScreen?: boolean;
}

export default function MapPanel({
  accessibilityLabel,
  isInteractive = false,
  isFullScreen = false,
  ...content
}: MapPanelProps): ReactElement {
  const styles = useStyles();
  const { MapView } = useDevice();
  const isOnline = useIsOnline();
  const [size, handleLayout] = useLayoutSize();
  const { status, handleLoad, handleError } = useTileMapStatus(
    isOnline && MapView !== null,
  );
  return (
    <View
      onLayout={handleLayout}
      style={isFullScreen ? styles.fullScreen : styles.card}
    >
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        style={StyleSheet.absoluteFill}
      />
      {MapView && status !== 'unavailable' && (
        <View aria-hidden={status !== 'loaded'} style={StyleSheet.absoluteFill}>
          <MapView
            {...content}
            isInteractive={isInteractive}
            onLoad={handleLoad}
            onError={handleError}
          />
        </View>
      )}
      {size && status !== 'loaded' && (
        <OutlineMap
          key={Object.values(content.bounds).join()}
          content={content}
          size={size}
          isInteractive={isInteractive}
        />
      )}
      {(status === 'errored' || status === 'unavailable') && (
        <View style={styles.connectionLabel}>
          <Icon name="cloud-off-outline" size={14} color="warningText" />
          <AppText variant="caption">Needs connection</AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: {
      width: '100%',
      aspectRatio: 1.4,
      overflow: 'hidden',
      borderRadius: RADII.medium,
      backgroundColor: colors.card,
    },
    fullScreen: { flex: 1, overflow: 'hidden' },
    connectionLabel: {
      position: 'absolute',
      bottom: SPACING.section,
      left: SPACING.sm,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: SPACING.sm,
      paddingVertical: 3,
      borderRadius: RADII.small,
      backgroundColor: colors.translucentPanel,
      pointerEvents: 'none',
    },
  }),
);
