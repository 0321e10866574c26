/** The user's photo above a form. A tap switches between a compact and a full view. */
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useDevice } from '../../context/DependencyContext';
import { createThemedStyles } from '../../theme/useTheme';
import type { ObservationPhoto } from '../../types/observation';
import Touchable from '../common/Touchable';

interface ObservationPhotoPanelProps {
  photo: ObservationPhoto;
}

export default function ObservationPhotoPanel({
  photo,
}: ObservationPhotoPanelProps): ReactElement {
  const styles = useStyles();
  const { fileSystem } = useDevice();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Touchable
      role="button"
      aria-label="Your photo"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.panel}
    >
      <Image
        accessibilityIgnoresInvertColors
        source={{ uri: fileSystem.getFileUri(photo.path) }}
        resizeMode="contain"
        style={[
          styles.photo,
          isExpanded
            ? { aspectRatio: photo.width / photo.height }
            : styles.compactPhoto,
        ]}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    panel: { backgroundColor: colors.viewfinder },
    photo: { width: '100%' },
    compactPhoto: { height: 170 },
  }),
);
