/** The top of a guide: its topic or beginner step, its length, title and summary. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatGuideLength } from '../../domain/guides/guideLabels';
import { SPACING } from '../../theme/metrics';
import type { GuideDocument, GuideSummary } from '../../types/guide';
import AppText from '../common/AppText';

interface GuideHeadingProps {
  guide: GuideSummary;
  beginnerStep: GuideDocument['beginnerStep'];
}

export default function GuideHeading({
  guide,
  beginnerStep,
}: GuideHeadingProps): ReactElement {
  const context = beginnerStep
    ? `Step ${beginnerStep.stepNumber} of ${beginnerStep.stepCount}`
    : guide.topic;
  return (
    <View style={styles.heading}>
      <AppText variant="label" color="heading">
        {`${context} · ${formatGuideLength(guide)}`}
      </AppText>
      <AppText role="heading" variant="title">
        {guide.title}
      </AppText>
      <AppText color="secondaryText">{guide.summary}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, marginBottom: SPACING.sm },
});
