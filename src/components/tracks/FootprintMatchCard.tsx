/** A ranked species with its drawing, and the traits that fit and do not fit. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  describeMatchedTraits,
  describeMismatchedTraits,
} from '../../domain/tracks/describeMatch';
import {
  formatFootLabel,
  formatFootSize,
} from '../../domain/tracks/footprintLabels';
import { calculateTypicalDimensions } from '../../domain/tracks/footSize';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSetting } from '../../hooks/useSettings';
import { SPACING } from '../../theme/metrics';
import type { FootprintMatch } from '../../types/footprint';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Touchable from '../common/Touchable';
import FootprintDrawing from './FootprintDrawing';

interface FootprintMatchCardProps {
  match: FootprintMatch;
  onPress: (match: FootprintMatch) => void;
  /** A control at the end of the row. */
  accessory?: ReactNode;
  /** Actions below the row. */
  children?: ReactNode;
}

export default function FootprintMatchCard({
  match,
  onPress,
  accessory,
  children,
}: FootprintMatchCardProps): ReactElement {
  const unitSystem = useSetting('unitSystem');
  const isLargeText = useIsLargeText();
  const { species, record, foot } = match;
  const sizeText = `${formatFootLabel(record, foot)}, ${formatFootSize(
    foot,
    unitSystem,
  )}`;
  const matchedText = describeMatchedTraits(match);
  const mismatchedText = describeMismatchedTraits(match, unitSystem);
  const accessibilityTexts = [
    species.commonName,
    sizeText,
    matchedText,
    mismatchedText,
  ];

  return (
    <Card style={styles.card}>
      <View style={!isLargeText && styles.row}>
        <Touchable
          role="button"
          aria-label={accessibilityTexts.filter(Boolean).join('. ')}
          onPress={() => onPress(match)}
          style={!isLargeText && [styles.row, styles.fill]}
        >
          <FootprintDrawing
            isDecorative
            formKey={record.formKey}
            foot={foot.foot}
            {...calculateTypicalDimensions(foot)}
            width={56}
            height={68}
          />
          <View style={[styles.texts, !isLargeText && styles.fill]}>
            <AppText variant="cardTitle">{species.commonName}</AppText>
            <AppText variant="caption" color="secondaryText">
              {sizeText}
            </AppText>
            {matchedText ? (
              <AppText variant="detail" color="successText">
                {matchedText}
              </AppText>
            ) : null}
            {mismatchedText ? (
              <AppText variant="detail" color="warningText">
                {mismatchedText}
              </AppText>
            ) : null}
          </View>
        </Touchable>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.cardGap },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.cardGap },
  fill: { flex: 1 },
  texts: { gap: 2 },
});
