/** Measures a photo: the canvas above a translucent panel of tools, readings and actions. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  applyReadings,
  getCompleteReadings,
} from '../../domain/ruler/readings';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { usePhotoCamera } from '../../hooks/usePhotoCamera';
import { useRuler } from '../../hooks/useRuler';
import { CONTENT_COLUMN, RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { PhotoObservation } from '../../types/observation';
import type { FootprintReadings } from '../../types/ruler';
import MatchSummaryRow from './MatchSummaryRow';
import RulerActions from './RulerActions';
import RulerCanvas from './RulerCanvas';
import RulerStatus from './RulerStatus';
import RulerToolbar from './RulerToolbar';

interface RulerEditorProps {
  observation: PhotoObservation;
  tiltDegrees: number | undefined;
  submitLabel: string;
  onSubmit: (observation: PhotoObservation) => void;
  onRetake: () => void;
  onMatchesPress: (
    observation: PhotoObservation,
    readings: FootprintReadings,
  ) => void;
}

const INITIAL_CANVAS_SIZE = { width: 1, height: 1 };

export default function RulerEditor({
  observation,
  tiltDegrees,
  submitLabel,
  onSubmit,
  onRetake,
  onMatchesPress,
}: RulerEditorProps): ReactElement {
  const styles = useStyles();
  const { photo } = observation;
  const [canvasSize, handleCanvasLayout] = useLayoutSize();
  const camera = usePhotoCamera(photo, canvasSize ?? INITIAL_CANVAS_SIZE);
  const ruler = useRuler(photo, tiltDegrees);
  const readings = getCompleteReadings(ruler.measurement);
  const measuredObservation = readings
    ? applyReadings(observation, readings)
    : observation;

  return (
    <View style={styles.editor}>
      <View
        accessible
        role="img"
        aria-label="The photo to measure"
        onLayout={handleCanvasLayout}
        style={styles.canvas}
      >
        {canvasSize && (
          <RulerCanvas photo={photo} ruler={ruler} camera={camera} />
        )}
      </View>
      <View style={styles.panel}>
        <RulerToolbar photoSize={photo} ruler={ruler} camera={camera} />
        <RulerStatus ruler={ruler} tiltDegrees={tiltDegrees}>
          {readings && (
            <MatchSummaryRow
              observation={measuredObservation}
              onPress={() => onMatchesPress(measuredObservation, readings)}
            />
          )}
        </RulerStatus>
        <RulerActions
          ruler={ruler}
          submitLabel={submitLabel}
          canSubmit={readings !== undefined}
          onSubmit={() => onSubmit(measuredObservation)}
          onRetake={onRetake}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    editor: { flex: 1, overflow: 'hidden' },
    canvas: { flex: 1, backgroundColor: colors.viewfinder },
    panel: {
      ...CONTENT_COLUMN,
      maxHeight: '55%',
      gap: SPACING.sm,
      paddingVertical: SPACING.sm,
      borderTopLeftRadius: RADII.large,
      borderTopRightRadius: RADII.large,
      backgroundColor: colors.translucentPanel,
    },
  }),
);
