/** The entry's photos: thumbnails that open the viewer, and buttons for the camera and the gallery. */
import { useState, type ReactElement } from 'react';
import { Image, Keyboard, StyleSheet, View } from 'react-native';
import { useDevice } from '../../../context/DependencyContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useContentWidth } from '../../../hooks/useContentWidth';
import type {
  EntryPhotos,
  PhotoErrorCode,
} from '../../../hooks/useEntryPhotos';
import { RADII, SPACING } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/useTheme';
import { MAX_PHOTO_COUNT } from '../../../types/journal';
import AppText from '../../common/AppText';
import Button from '../../common/Button';
import ButtonRow from '../../common/ButtonRow';
import Section from '../../common/Section';
import Touchable from '../../common/Touchable';
import CaptureTimeNotice from './CaptureTimeNotice';
import EntryPhotoViewer from './EntryPhotoViewer';
import FieldError from '../../common/FieldError';

interface PhotosFieldProps {
  entryId: string;
  photos: EntryPhotos;
}

const COLUMN_COUNT = 3;
const ERROR_MESSAGES: Record<PhotoErrorCode, string> = {
  copyFailed:
    'A photo isn’t stored yet: the phone’s storage may be full. Free some space, then save.',
  limitExceeded: `A note holds ${MAX_PHOTO_COUNT} photos, so the rest were not added.`,
};

export default function PhotosField({
  entryId,
  photos,
}: PhotosFieldProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { fileSystem } = useDevice();
  const { innerWidth } = useContentWidth();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const { paths, errorCode, capturedAt } = photos;
  const size = Math.floor(
    (innerWidth - (COLUMN_COUNT - 1) * SPACING.sm) / COLUMN_COUNT,
  );

  function handleCameraPress(): void {
    Keyboard.dismiss();
    navigation.navigate('JournalCamera', { entryId });
  }

  function handleRemove(index: number): void {
    setViewedIndex(null);
    photos.removePhoto(index);
  }

  return (
    <Section title={`Photos (${paths.length} of ${MAX_PHOTO_COUNT})`}>
      {paths.length > 0 && (
        <View style={styles.grid}>
          {paths.map((path, index) => (
            <Touchable
              key={index}
              role="button"
              aria-label={`Open photo ${index + 1}`}
              onPress={() => setViewedIndex(index)}
            >
              <Image
                accessibilityIgnoresInvertColors
                source={{ uri: fileSystem.getFileUri(path) }}
                resizeMethod="resize"
                style={[styles.thumbnail, { width: size, height: size }]}
              />
            </Touchable>
          ))}
          <AppText variant="caption" color="secondaryText" style={styles.hint}>
            Tap a photo to zoom, identify, measure or remove it.
          </AppText>
        </View>
      )}
      {errorCode && <FieldError message={ERROR_MESSAGES[errorCode]} />}
      {capturedAt !== null && <CaptureTimeNotice capturedAt={capturedAt} />}
      {paths.length < MAX_PHOTO_COUNT && (
        <ButtonRow>
          <Button
            label="Camera"
            variant="secondary"
            icon="camera-outline"
            onPress={handleCameraPress}
          />
          <Button
            label="Gallery"
            variant="secondary"
            icon="image-outline"
            isBusy={photos.isImporting}
            onPress={photos.addGalleryPhotos}
          />
        </ButtonRow>
      )}
      {viewedIndex !== null && (
        <EntryPhotoViewer
          entryId={entryId}
          paths={paths}
          index={viewedIndex}
          onIndexChange={setViewedIndex}
          onRemove={handleRemove}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    thumbnail: { borderRadius: RADII.medium, backgroundColor: colors.raised },
    hint: { width: '100%' },
  }),
);
