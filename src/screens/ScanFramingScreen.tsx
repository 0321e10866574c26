/** Frames the subject and asks whether it is a footprint or an animal. */
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import ButtonRow from '../components/common/ButtonRow';
import IconButton from '../components/common/IconButton';
import FramingEditor from '../components/identify/FramingEditor';
import {
  constrainFrame,
  createCenteredFrame,
  getFrameRegion,
} from '../domain/identify/cropFrame';
import { useScanGuard } from '../hooks/useScanGuard';
import type { ScreenProps } from '../navigation/types';
import { CONTENT_COLUMN, SPACING } from '../theme/metrics';
import type { IdentifyMode } from '../types/identification';

const BUTTON_SCALE_FACTOR = 1.25;

export default function ScanFramingScreen({
  navigation,
  route,
}: ScreenProps<'ScanFraming'>): ReactElement {
  const { observation, initialFrame } = route.params;
  const { photo } = observation;
  const { runScanAction } = useScanGuard(observation);
  const [frame, setFrame] = useState(
    initialFrame ?? createCenteredFrame(photo),
  );
  const region = getFrameRegion(frame, photo);

  function handleMove(deltaXPx: number, deltaYPx: number): void {
    setFrame(({ centerX, centerY, side }) =>
      constrainFrame(
        { centerX: centerX + deltaXPx, centerY: centerY + deltaYPx, side },
        photo,
      ),
    );
  }

  function handleScale(factor: number): void {
    setFrame(currentFrame =>
      constrainFrame(
        { ...currentFrame, side: currentFrame.side * factor },
        photo,
      ),
    );
  }

  function startScan(mode: IdentifyMode): void {
    runScanAction(() =>
      navigation.navigate('ScanResult', { observation, region, mode }),
    );
  }

  return (
    <>
      <FramingEditor
        photo={photo}
        region={region}
        onMove={handleMove}
        onScale={handleScale}
      />
      <View style={styles.panel}>
        <View style={styles.frameControls}>
          <IconButton
            icon="arrow-collapse"
            label="Make the frame smaller"
            onPress={() => handleScale(1 / BUTTON_SCALE_FACTOR)}
          />
          <AppText
            variant="detail"
            color="secondaryText"
            isCentered
            maxFontSizeMultiplier={1.3}
            style={styles.hint}
          >
            Drag and pinch to fit the frame. Only the framed part is sent.
          </AppText>
          <IconButton
            icon="arrow-expand"
            label="Make the frame larger"
            onPress={() => handleScale(BUTTON_SCALE_FACTOR)}
          />
        </View>
        <ButtonRow>
          <Button label="Print" icon="paw" onPress={() => startScan('print')} />
          <Button
            label="Animal"
            icon="rabbit"
            onPress={() => startScan('animal')}
          />
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...CONTENT_COLUMN,
    gap: SPACING.cardGap,
    padding: SPACING.gutter,
    paddingTop: SPACING.cardGap,
  },
  frameControls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  hint: { flex: 1 },
});
