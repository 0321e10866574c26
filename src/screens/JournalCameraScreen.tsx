/**
 * Takes a photo for the entry being edited. It is a route, because iOS cannot dismiss
 * a modal while the photo picker that it presented is still closing.
 */
import type { ReactElement } from 'react';
import CameraCapture from '../components/identify/CameraCapture';
import type { ScreenProps } from '../navigation/types';
import type { ObservationPhoto } from '../types/observation';

export default function JournalCameraScreen({
  navigation,
  route,
}: ScreenProps<'JournalCamera'>): ReactElement {
  const { entryId } = route.params;

  function handlePhoto(photo: ObservationPhoto): void {
    // The user may have left while the photo was being imported.
    if (navigation.isFocused()) {
      navigation.popTo('JournalEditor', {
        entryId,
        observation: { source: 'manual', journalEntryId: entryId, photo },
      });
    }
  }

  return (
    <CameraCapture
      hint="Lay a coin beside a print to measure it later."
      onPhoto={handlePhoto}
    />
  );
}
