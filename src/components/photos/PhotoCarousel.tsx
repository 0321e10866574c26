/** Swipeable photos, with the current one's credit and buttons as an alternative to swiping. */
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { CatalogPhoto } from '../../types/photo';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import PhotoCredit from './PhotoCredit';
import PhotoSlide, { SLIDE_ASPECT_RATIO } from './PhotoSlide';

interface PhotoCarouselProps {
  /** Must not be empty. A parent that changes its length must set `key`. */
  photos: CatalogPhoto[];
  subjectName: string;
}

const SWIPE_THRESHOLD_POINTS = 10;

/** Leaves vertical drags to the page's scroll view. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD_POINTS, SWIPE_THRESHOLD_POINTS]);
}

export default function PhotoCarousel({
  photos,
  subjectName,
}: PhotoCarouselProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { innerWidth: width } = useContentWidth();
  const carouselRef = useRef<CarouselRef>(null);
  const [photoIndex, setPhotoIndex] = useState(0);
  const hasSeveralPhotos = photos.length > 1;
  return (
    <View style={styles.container}>
      <Carousel
        ref={carouselRef}
        data={photos}
        loop={false}
        // The default mode undoes a drag that ends without velocity, however long it was.
        snapMode="nearest"
        snapMomentum={0.15}
        overscrollEnabled={false}
        scrollEnabled={hasSeveralPhotos}
        renderWindowSize={3}
        keyExtractor={photo => photo.imageKey}
        renderItem={({ item }) => (
          <PhotoSlide photo={item} subjectName={subjectName} />
        )}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={setPhotoIndex}
        style={[styles.carousel, { width, height: width / SLIDE_ASPECT_RATIO }]}
      />
      <View style={!isLargeText && styles.row}>
        <View style={!isLargeText && styles.credit}>
          <PhotoCredit label="Photo" photo={photos[photoIndex]} />
        </View>
        {hasSeveralPhotos && (
          <View style={styles.row}>
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              isDisabled={photoIndex === 0}
              onPress={() => carouselRef.current?.prev()}
            />
            <AppText variant="detail" aria-live="polite">
              {photoIndex + 1} of {photos.length}
            </AppText>
            <IconButton
              icon="chevron-right"
              label="Next photo"
              isDisabled={photoIndex === photos.length - 1}
              onPress={() => carouselRef.current?.next()}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    container: { gap: SPACING.xs },
    carousel: { borderRadius: RADII.medium, backgroundColor: colors.card },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: MIN_TOUCH_SIZE,
    },
    credit: { flex: 1 },
  }),
);
