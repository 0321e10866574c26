/** The zoomable photo with its draggable marks and the magnifier. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { listSegments } from '../../domain/ruler/markSequence';
import { useMarkDrag } from '../../hooks/useMarkDrag';
import type { PhotoCameraControls } from '../../hooks/usePhotoCamera';
import type { Ruler } from '../../hooks/useRuler';
import { useRulerGestures } from '../../hooks/useRulerGestures';
import type { LocalImage } from '../../types/device';
import Magnifier from './Magnifier';
import MarkHandle from './MarkHandle';
import PhotoLayer from './PhotoLayer';

interface RulerCanvasProps {
  photo: LocalImage;
  ruler: Ruler;
  camera: PhotoCameraControls;
}

export default function RulerCanvas({
  photo,
  ruler,
  camera,
}: RulerCanvasProps): ReactElement {
  const { marks, selectedIndex, nextStep, reference } = ruler;
  const drag = useMarkDrag(ruler, photo);
  const gesture = useRulerGestures(ruler, camera, drag, photo);
  const positionProps = {
    livePixels: drag.livePixels,
    viewport: camera.viewport,
  };
  const segments = listSegments(marks, reference.kind);
  // The next mark's handle stays hidden until a long press gives it a position.
  const handles = nextStep ? [...marks, nextStep] : marks;

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.touchArea}>
        <View style={styles.layers}>
          <PhotoLayer photo={photo} segments={segments} {...positionProps} />
          {handles.map(({ role }, index) => (
            <MarkHandle
              key={index}
              index={index}
              markRole={role}
              isSelected={index === selectedIndex}
              {...positionProps}
            />
          ))}
          <Magnifier
            photo={photo}
            segments={segments}
            activeDrag={drag.activeDrag}
            selectedMark={marks[selectedIndex]}
            {...positionProps}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { flex: 1 },
  layers: { flex: 1, pointerEvents: 'none' },
});
