/** The camera preview with its hint, gallery button, shutter and torch. */
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DependencyContext';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { CONTENT_COLUMN, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { CameraPreviewHandle } from '../../types/deviceViews';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import Touchable from '../common/Touchable';

interface ViewfinderProps {
  hint: string;
  overlay: ReactNode;
  isBusy: boolean;
  onShutterPress: (camera: CameraPreviewHandle) => void;
  onGalleryPress: () => void;
  onUnavailable: () => void;
}

export default function Viewfinder({
  hint,
  overlay,
  isBusy,
  onShutterPress,
  onGalleryPress,
  onUnavailable,
}: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const { Preview } = useDevice().camera;
  const cameraRef = useRef<CameraPreviewHandle>(null);
  const [capabilities, setCapabilities] = useState<{
    hasTorch: boolean;
  } | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  function handleShutterPress(): void {
    if (cameraRef.current) {
      onShutterPress(cameraRef.current);
    }
  }

  return (
    <View style={styles.container}>
      <View style={styles.preview}>
        <Preview
          ref={cameraRef}
          isActive={isFocused && isAppActive}
          isTorchOn={isTorchOn}
          onReady={setCapabilities}
          onUnavailable={onUnavailable}
        />
        <View style={styles.overlay}>{overlay}</View>
      </View>
      <AppText
        variant="detail"
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.hint}
      >
        {hint}
      </AppText>
      <View style={styles.controls}>
        <IconButton
          icon="image-outline"
          label="Choose from gallery"
          isDisabled={isBusy}
          onPress={onGalleryPress}
          style={styles.sideButton}
        />
        <Touchable
          role="button"
          aria-label="Take photo"
          disabled={isBusy || !capabilities}
          onPress={handleShutterPress}
          style={styles.shutterRing}
        >
          <View style={styles.shutter} />
        </Touchable>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          color={isTorchOn ? 'warningText' : 'heading'}
          isDisabled={!capabilities?.hasTorch}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={styles.sideButton}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    container: { flex: 1, backgroundColor: colors.page },
    preview: {
      flex: 1,
      overflow: 'hidden',
      backgroundColor: colors.viewfinder,
    },
    overlay: { flex: 1, pointerEvents: 'none' },
    hint: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.card },
    controls: {
      ...CONTENT_COLUMN,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-evenly',
      paddingVertical: SPACING.gutter,
    },
    sideButton: {
      width: 52,
      height: 52,
      borderRadius: 26,
      backgroundColor: colors.raised,
    },
    shutterRing: {
      width: 76,
      height: 76,
      padding: 4,
      borderRadius: 38,
      borderWidth: 3,
      borderColor: colors.text,
    },
    shutter: { flex: 1, borderRadius: 34, backgroundColor: colors.text },
  }),
);
