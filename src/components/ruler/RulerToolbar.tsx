/** Buttons that zoom the photo and nudge the selected mark. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createMarkPosition } from '../../domain/ruler/markPosition';
import { clampToPhoto } from '../../domain/ruler/photoViewport';
import type { PhotoCameraControls } from '../../hooks/usePhotoCamera';
import type { Ruler } from '../../hooks/useRuler';
import { RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { Size } from '../../types/device';
import type { DrawingPoint } from '../../types/drawing';
import IconButton from '../common/IconButton';

interface RulerToolbarProps {
  photoSize: Size;
  ruler: Ruler;
  camera: PhotoCameraControls;
}

const ZOOM_FACTOR = 2;
/** Offsets are in screen points, so a nudge gets finer with the zoom. */
const NUDGES = [
  { direction: 'left', offset: { x: -1, y: 0 } },
  { direction: 'up', offset: { x: 0, y: -1 } },
  { direction: 'down', offset: { x: 0, y: 1 } },
  { direction: 'right', offset: { x: 1, y: 0 } },
] as const;

export default function RulerToolbar({
  photoSize,
  ruler,
  camera,
}: RulerToolbarProps): ReactElement {
  const styles = useStyles();
  const { marks, selectedIndex, dispatch } = ruler;
  const selectedMark = marks[selectedIndex];

  function nudgeMark(offset: DrawingPoint): void {
    const { pointsPerPixel } = camera.viewport.get();
    const pixel = clampToPhoto(
      {
        x: selectedMark.x + offset.x / pointsPerPixel,
        y: selectedMark.y + offset.y / pointsPerPixel,
      },
      photoSize,
    );
    dispatch({
      type: 'nudge',
      position: createMarkPosition(pixel, 'magnifier', pointsPerPixel),
    });
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.group}>
        <IconButton
          icon="magnify-minus-outline"
          label="Zoom out"
          onPress={() => camera.multiplyZoom(1 / ZOOM_FACTOR)}
        />
        <IconButton
          icon="magnify-plus-outline"
          label="Zoom in"
          onPress={() => camera.multiplyZoom(ZOOM_FACTOR, selectedMark)}
        />
      </View>
      <View style={styles.group}>
        {NUDGES.map(({ direction, offset }) => (
          <IconButton
            key={direction}
            icon={`chevron-${direction}`}
            label={`Nudge the point ${direction}`}
            isDisabled={marks.length === 0}
            onPress={() => nudgeMark(offset)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      paddingHorizontal: SPACING.cardGap,
    },
    group: {
      flexDirection: 'row',
      borderRadius: RADII.pill,
      backgroundColor: colors.raised,
    },
  }),
);
