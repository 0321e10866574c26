/** One photo of the carousel, with its loading and error states. */
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isCroppable } from '../../domain/photos/catalogPhotos';
import { SPACING } from '../../theme/metrics';
import type { CatalogPhoto } from '../../types/photo';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';
import RemotePhoto from './RemotePhoto';

interface PhotoSlideProps {
  photo: CatalogPhoto;
  subjectName: string;
}

export const SLIDE_ASPECT_RATIO = 4 / 3;

export default function PhotoSlide({
  photo,
  subjectName,
}: PhotoSlideProps): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);
  if (hasFailed) {
    return (
      <View style={styles.slide}>
        <AppText isCentered>This photo didn’t load</AppText>
        <Button
          label="Retry"
          accessibilityLabel="Retry photo"
          variant="secondary"
          onPress={() => setHasFailed(false)}
        />
      </View>
    );
  }
  return (
    <View style={styles.slide}>
      <Icon name="image-outline" size={40} color="secondaryText" />
      <RemotePhoto
        photo={photo}
        subjectName={subjectName}
        isCropped={isCroppable(photo, SLIDE_ASPECT_RATIO)}
        onError={handleError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slide: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.cardGap,
    padding: SPACING.card,
    overflow: 'hidden',
  },
});
