/** The scrolling part of the panel: the readings, the hint, warnings and the best matches. */
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { getPrecisionAdvice } from '../../domain/ruler/rulerHints';
import { isTilted } from '../../domain/ruler/tilt';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Ruler } from '../../hooks/useRuler';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import AppText from '../common/AppText';
import CalibrationWarning from './CalibrationWarning';
import PanelRow from './PanelRow';
import ReadingTiles from './ReadingTiles';
import ReferenceSheet from './ReferenceSheet';
import RulerHint from './RulerHint';

interface RulerStatusProps {
  ruler: Ruler;
  tiltDegrees: number | undefined;
  /** Shown under the readings. */
  children: ReactNode;
}

/** The height does not follow the content, so the photo stays still from one mark to the next. */
const BASE_HEIGHT = 160;
const TILT_WARNING_HEIGHT = MIN_TOUCH_SIZE + SPACING.sm;

export default function RulerStatus({
  ruler,
  tiltDegrees,
  children,
}: RulerStatusProps): ReactElement {
  const { reference, marks, measurement, changeReference } = ruler;
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const hasTiltWarning =
    isTilted(tiltDegrees) && reference.kind !== 'cardCorners';
  const height =
    fontScale * (BASE_HEIGHT + (hasTiltWarning ? TILT_WARNING_HEIGHT : 0));

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    scrollRef.current?.flashScrollIndicators();
  }, [marks.length, reference, measurement.errorCode]);

  return (
    <>
      <ScrollView
        ref={scrollRef}
        persistentScrollbar
        style={{ height }}
        contentContainerStyle={styles.content}
      >
        {isLargeText && <RulerHint ruler={ruler} />}
        <ReadingTiles
          ruler={ruler}
          onReferencePress={() => setIsSheetVisible(true)}
        />
        <CalibrationWarning measurement={measurement} />
        {!isLargeText && <RulerHint ruler={ruler} />}
        {hasTiltWarning && (
          <PanelRow
            icon="angle-acute"
            color="warningText"
            title={`Photo tilted ${tiltDegrees}°`}
            message="Mark a card’s four corners to correct it"
            onPress={() => setIsSheetVisible(true)}
          />
        )}
        {children}
        {measurement.width && (
          <AppText variant="detail" color="secondaryText" style={styles.advice}>
            {getPrecisionAdvice(marks, reference.kind)}
          </AppText>
        )}
      </ScrollView>
      <ReferenceSheet
        isVisible={isSheetVisible}
        reference={reference}
        onChange={changeReference}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.cardGap },
  advice: { paddingHorizontal: SPACING.xs },
});
