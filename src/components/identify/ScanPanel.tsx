/** The hub's panel that starts a scan from the camera or the gallery. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePhotoInput } from '../../hooks/usePhotoInput';
import { useScanGuard } from '../../hooks/useScanGuard';
import { RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import FootprintDrawing from '../tracks/FootprintDrawing';

export default function ScanPanel(): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useAppNavigation();
  const { isScanAvailable, runScanAction } = useScanGuard();
  const { isImporting, pickPhotos } = usePhotoInput();
  const unavailableReason = useIsOnline()
    ? 'This version can’t scan.'
    : 'Scanning needs a signal.';

  async function scanGalleryPhoto(): Promise<void> {
    const [photo] = await pickPhotos(1);
    if (photo) {
      navigation.navigate('ScanFraming', {
        observation: { source: 'scan', photo },
      });
    }
  }

  return (
    <Card style={styles.panel}>
      <View style={styles.introduction}>
        <View style={styles.texts}>
          <AppText role="heading" variant="title" color="heading">
            What left this print?
          </AppText>
          <AppText>
            {isScanAvailable
              ? 'Scan a print or an animal to get up to three likely names.'
              : `${unavailableReason} Use the tools below, or save a photo for later.`}
          </AppText>
        </View>
        {!isLargeText && (
          <FootprintDrawing
            formKey="cougar"
            foot="front"
            width={84}
            height={84}
            isDecorative
          />
        )}
      </View>
      <Button
        label="Scan print"
        icon="camera"
        variant={isScanAvailable ? 'primary' : 'secondary'}
        onPress={() =>
          runScanAction(() => navigation.navigate('CameraScan', {}))
        }
      />
      <Button
        label="Photo from gallery"
        icon="image-outline"
        variant="secondary"
        isBusy={isImporting}
        onPress={() => runScanAction(scanGalleryPhoto)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    panel: {
      gap: SPACING.cardGap,
      padding: SPACING.gutter,
      borderRadius: RADII.large,
      backgroundColor: colors.keyFigurePanel,
    },
    introduction: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.card,
      marginBottom: SPACING.xs,
    },
    texts: { flex: 1, gap: SPACING.xs },
  }),
);
