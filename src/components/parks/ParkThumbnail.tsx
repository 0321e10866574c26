/** A park's picture as a rounded square for list rows. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme/metrics';
import type { ParkSummary } from '../../types/park';
import ThumbnailImage from '../photos/ThumbnailImage';
import LandscapeImage from './LandscapeImage';

interface ParkThumbnailProps {
  park: ParkSummary;
}

const THUMBNAIL_SIZE = { width: 68, height: 68 };

export default function ParkThumbnail({
  park,
}: ParkThumbnailProps): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <ThumbnailImage
        thumbnailKey={`park/${park.id}`}
        placeholder={
          <LandscapeImage
            landscape={park.landscape}
            seed={park.id}
            {...THUMBNAIL_SIZE}
          />
        }
        {...THUMBNAIL_SIZE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADII.small },
});
