/** The scanned part of the photo, and for a footprint its size and the Measure button. */
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DependencyContext';
import { formatMeasurement } from '../../domain/units/formatMeasurement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useSettings';
import { RADII, SPACING } from '../../theme/metrics';
import type { PixelRectangle } from '../../types/device';
import type { IdentifyMode } from '../../types/identification';
import type { PhotoObservation } from '../../types/observation';
import AppText from '../common/AppText';
import Button from '../common/Button';

interface ScanSummaryProps {
  observation: PhotoObservation;
  region: PixelRectangle;
  mode: IdentifyMode;
}

const THUMBNAIL_SIDE = 108;

export default function ScanSummary({
  observation,
  region,
  mode,
}: ScanSummaryProps): ReactElement {
  const navigation = useAppNavigation();
  const { fileSystem } = useDevice();
  const unitSystem = useSetting('unitSystem');
  const { photo, printLengthMm, printWidthMm } = observation;
  const scale = THUMBNAIL_SIDE / Math.max(region.width, region.height);
  const sizeText = [
    printLengthMm &&
      `${formatMeasurement(printLengthMm, 'footprintMm', unitSystem)} long`,
    printWidthMm &&
      `${formatMeasurement(printWidthMm, 'footprintMm', unitSystem)} wide`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View style={styles.summary}>
      <View
        accessible
        role="img"
        aria-label="The part of your photo that was scanned"
        style={[
          styles.thumbnail,
          { width: region.width * scale, height: region.height * scale },
        ]}
      >
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri: fileSystem.getFileUri(photo.path) }}
          style={{
            width: photo.width * scale,
            height: photo.height * scale,
            left: -region.x * scale,
            top: -region.y * scale,
          }}
        />
      </View>
      <View style={styles.details}>
        {mode === 'print' ? (
          <>
            <AppText variant={sizeText ? 'strong' : 'detail'}>
              {sizeText ||
                'Size tells a fox from a wolf, and a house cat from a cougar.'}
            </AppText>
            <Button
              label={sizeText ? 'Measure again' : 'Measure'}
              icon="ruler"
              onPress={() =>
                navigation.push('Ruler', {
                  observation,
                  returnRouteName: 'ScanResult',
                  scannedPhoto: photo,
                })
              }
            />
          </>
        ) : (
          <AppText variant="detail">
            Check each suggestion against its page before you rely on it, and
            keep your distance.
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.card,
  },
  thumbnail: { overflow: 'hidden', borderRadius: RADII.medium },
  details: { flex: 1, minWidth: 190, gap: SPACING.sm },
});
