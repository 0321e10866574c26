/** The ruler: the camera until there is a photo, then the editor on that photo. */
import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import RulerCamera from '../components/ruler/RulerCamera';
import RulerEditor from '../components/ruler/RulerEditor';
import type { ScreenProps } from '../navigation/types';
import { UNIDENTIFIED_SPECIES_ID } from '../types/journal';
import type { ObservationPhoto, PhotoObservation } from '../types/observation';

export default function RulerScreen({
  navigation,
  route: { params },
}: ScreenProps<'Ruler'>): ReactElement {
  const { returnRouteName, scannedPhoto } = params;

  // The editor is a second route, so that Back returns to the camera.
  function handlePhoto(
    photo: ObservationPhoto,
    tiltDegrees: number | undefined,
  ): void {
    navigation.push('Ruler', {
      observation: { ...params.observation, source: 'ruler', photo },
      returnRouteName,
      scannedPhoto,
      tiltDegrees,
    });
  }

  function handleRetake(): void {
    if (navigation.getState().routes.at(-2)?.name === 'Ruler') {
      navigation.goBack();
    } else {
      navigation.replace('Ruler', {
        observation: params.observation && {
          ...params.observation,
          photo: undefined,
        },
        returnRouteName,
        scannedPhoto,
      });
    }
  }

  function handleSubmit(observation: PhotoObservation): void {
    if (returnRouteName) {
      const result = scannedPhoto
        ? { ...observation, source: 'scan', photo: scannedPhoto }
        : observation;
      navigation.dispatch(
        StackActions.popTo(
          returnRouteName,
          { observation: result },
          { merge: true },
        ),
      );
    } else {
      navigation.push('JournalEditor', {
        speciesId: UNIDENTIFIED_SPECIES_ID,
        observation,
      });
    }
  }

  if (!params.observation?.photo) {
    return <RulerCamera onPhoto={handlePhoto} />;
  }
  return (
    <RulerEditor
      observation={{ ...params.observation, photo: params.observation.photo }}
      tiltDegrees={params.tiltDegrees}
      submitLabel={returnRouteName ? 'Use this size' : 'Save'}
      onSubmit={handleSubmit}
      onRetake={handleRetake}
      onMatchesPress={(observation, readings) =>
        navigation.push('RulerMatches', { observation, readings })
      }
    />
  );
}
