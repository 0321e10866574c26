/** The square guide on the camera preview, with a faint footprint inside it. */
import type { ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { CAMERA_OUTLINE_FRACTION } from '../../domain/identify/cropFrame';
import { RADII } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { Size } from '../../types/device';
import Icon from '../common/Icon';

interface CameraOutlineProps {
  previewSize: Size | null;
  onLayout: (event: LayoutChangeEvent) => void;
}

export default function CameraOutline({
  previewSize,
  onLayout,
}: CameraOutlineProps): ReactElement {
  const styles = useStyles();
  const side =
    previewSize &&
    CAMERA_OUTLINE_FRACTION * Math.min(previewSize.width, previewSize.height);
  return (
    <View
      accessible
      role="img"
      aria-label="Print outline guide"
      onLayout={onLayout}
      style={styles.container}
    >
      {side !== null && (
        <View style={[styles.outline, { width: side, height: side }]}>
          <View style={styles.footprint}>
            <Icon name="paw-outline" size={side * 0.8} color="onViewfinder" />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    outline: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      borderWidth: 2,
      borderColor: colors.onViewfinder,
    },
    footprint: { opacity: 0.18 },
  }),
);
