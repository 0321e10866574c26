/** The picture at the top of a page: the credited cover photo, over a placeholder that needs no connection. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  findCoverPhoto,
  formatPhotoCredit,
  isCroppable,
} from '../../domain/photos/catalogPhotos';
import { useSubjectPhotos } from '../../hooks/useCatalogPhotos';
import { useContentWidth } from '../../hooks/useContentWidth';
import { RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { PhotoSubjectKey } from '../../types/photo';
import AppText from '../common/AppText';
import RemotePhoto from './RemotePhoto';

interface PhotoHeroProps {
  subjectKey: PhotoSubjectKey;
  subjectName: string;
  renderPlaceholder: (size: { width: number; height: number }) => ReactElement;
}

const PLACEHOLDER_ASPECT_RATIO = 16 / 9;
const PHOTO_ASPECT_RATIO = 3 / 2;

export default function PhotoHero({
  subjectKey,
  subjectName,
  renderPlaceholder,
}: PhotoHeroProps): ReactElement {
  const styles = useStyles();
  const { outerWidth: width } = useContentWidth();
  const photo = findCoverPhoto(useSubjectPhotos(subjectKey));
  const aspectRatio = photo ? PHOTO_ASPECT_RATIO : PLACEHOLDER_ASPECT_RATIO;
  return (
    <View style={styles.frame}>
      {renderPlaceholder({
        width,
        height: Math.round(width / aspectRatio),
      })}
      {photo && (
        <RemotePhoto
          key={photo.imageKey}
          photo={photo}
          subjectName={subjectName}
          isCropped={isCroppable(photo, aspectRatio)}
        >
          <View style={styles.credit}>
            <AppText variant="caption" color="onViewfinder" numberOfLines={2}>
              {formatPhotoCredit(photo)}
            </AppText>
          </View>
        </RemotePhoto>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    frame: { overflow: 'hidden' },
    credit: {
      position: 'absolute',
      right: 0,
      bottom: 0,
      maxWidth: '90%',
      paddingHorizontal: SPACING.sm,
      paddingVertical: 2,
      borderTopLeftRadius: RADII.small,
      backgroundColor: colors.scrim,
    },
  }),
);
