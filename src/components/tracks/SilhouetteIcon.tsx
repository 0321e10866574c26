/** A decorative animal silhouette on a rounded square. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme/metrics';
import PlaceholderImage from '../species/PlaceholderImage';

interface SilhouetteIconProps {
  silhouetteKey: string;
}

export const SILHOUETTE_ICON_SIZE = 64;

export default function SilhouetteIcon({
  silhouetteKey,
}: SilhouetteIconProps): ReactElement {
  return (
    <View style={styles.frame}>
      <PlaceholderImage
        species={{ silhouetteKey, habitat: null, pawIllustrationKey: null }}
        width={SILHOUETTE_ICON_SIZE}
        height={SILHOUETTE_ICON_SIZE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADII.medium },
});
