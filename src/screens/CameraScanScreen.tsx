/** The camera with the footprint outline. */
import type { ReactElement } from 'react';
import CameraCapture from '../components/identify/CameraCapture';
import CameraOutline from '../components/identify/CameraOutline';
import { createOutlineFrame } from '../domain/identify/cropFrame';
import { useLayoutSize } from '../hooks/useLayoutSize';
import type { ScreenProps } from '../navigation/types';
import { UNIDENTIFIED_SPECIES_ID } from '../types/journal';
import type { ObservationPhoto } from '../types/observation';

export default function CameraScanScreen({
  navigation,
  route,
}: ScreenProps<'CameraScan'>): ReactElement {
  const [previewSize, handlePreviewLayout] = useLayoutSize();

  function handlePhoto(photo: ObservationPhoto): void {
    // The user may have left while the photo was being imported.
    if (!navigation.isFocused()) {
      return;
    }
    if (route.params.savesWithoutScanning) {
      navigation.push('JournalEditor', {
        speciesId: UNIDENTIFIED_SPECIES_ID,
        observation: { source: 'manual', photo },
      });
      return;
    }
    const initialFrame =
      photo.origin === 'camera' && previewSize
        ? createOutlineFrame(photo, previewSize)
        : undefined;
    navigation.navigate('ScanFraming', {
      observation: { source: 'scan', photo },
      initialFrame,
    });
  }

  return (
    <CameraCapture
      hint="Fill the outline with one print, from straight above. Lay a coin or card beside it to measure it afterwards."
      overlay={
        <CameraOutline
          previewSize={previewSize}
          onLayout={handlePreviewLayout}
        />
      }
      onPhoto={handlePhoto}
    />
  );
}
