/** Calibrates the screen: the user matches an outline to the short side of a bank card. */
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  calculateCardHeightPoints,
  calculateScreenPointsPerMm,
} from '../../domain/tracks/screenCalibration';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon, { type IconName } from '../common/Icon';
import IconButton from '../common/IconButton';
import ScrollScreen from '../common/ScrollScreen';

interface ScreenCalibrationPanelProps {
  initialPointsPerMm: number | null;
  onConfirm: (screenPointsPerMm: number) => void;
}

const ADJUSTMENTS: { label: string; icon: IconName; deltaPoints: number }[] = [
  { label: 'Much smaller', icon: 'chevron-double-up', deltaPoints: -8 },
  { label: 'Smaller', icon: 'chevron-up', deltaPoints: -1 },
  { label: 'Larger', icon: 'chevron-down', deltaPoints: 1 },
  { label: 'Much larger', icon: 'chevron-double-down', deltaPoints: 8 },
];

export default function ScreenCalibrationPanel({
  initialPointsPerMm,
  onConfirm,
}: ScreenCalibrationPanelProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [pointsPerMm, setPointsPerMm] = useState(initialPointsPerMm);
  const cardHeight = calculateCardHeightPoints(pointsPerMm);

  const instructions = (
    <>
      <AppText role="heading" variant="header">
        Match a bank card
      </AppText>
      <AppText>
        Lay a bank card across the screen, with its long top edge on the top
        line. Move the bottom line with the arrows until it meets the card’s
        bottom edge.
      </AppText>
      <AppText variant="detail">
        You do this once, and every print then shows at its true size.
      </AppText>
    </>
  );
  const controls = (
    <View style={styles.controls}>
      {ADJUSTMENTS.map(({ label, icon, deltaPoints }) => (
        <IconButton
          key={label}
          icon={icon}
          label={label}
          onPress={() =>
            setPointsPerMm(calculateScreenPointsPerMm(cardHeight + deltaPoints))
          }
          style={styles.adjustButton}
        />
      ))}
      <Button
        label="Done"
        onPress={() => onConfirm(calculateScreenPointsPerMm(cardHeight))}
        style={styles.doneButton}
      />
    </View>
  );

  return (
    <ScrollScreen footer={controls}>
      {isLargeText && instructions}
      <View style={[styles.card, { height: cardHeight }]}>
        <Icon name="integrated-circuit-chip" size={44} color="artwork" />
        {!isLargeText && instructions}
      </View>
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    // A card is longer than a phone is wide, so the outline is open on the right.
    card: {
      justifyContent: 'center',
      gap: SPACING.sm,
      marginRight: -SPACING.gutter,
      paddingHorizontal: SPACING.section,
      overflow: 'hidden',
      borderWidth: 2,
      borderRightWidth: 0,
      borderTopLeftRadius: 20,
      borderBottomLeftRadius: 20,
      borderColor: colors.highlight,
      backgroundColor: colors.keyFigurePanel,
    },
    controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    adjustButton: {
      flexGrow: 1,
      borderRadius: RADII.medium,
      borderWidth: 1,
      borderColor: colors.controlBorder,
    },
    doneButton: { flexGrow: 3 },
  }),
);
