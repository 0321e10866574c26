/** A link card that opens a guide, with its thumbnail, summary and length. */
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatGuideLength } from '../../domain/guides/guideLabels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { GuideSummary } from '../../types/guide';
import LinkCard from '../common/LinkCard';
import FigureCanvas from './FigureCanvas';

interface GuideCardProps {
  guide: GuideSummary;
  description?: string;
  /** Follows the guide's length on the last line. */
  detail?: string;
}

const THUMBNAIL_SIZE = 60;

function GuideCard({
  guide,
  description = guide.summary,
  detail,
}: GuideCardProps): ReactElement {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const lengthText = formatGuideLength(guide);
  const lastLine = detail ? `${lengthText} · ${detail}` : lengthText;
  return (
    <LinkCard
      title={guide.title}
      subtitle={`${description}\n${lastLine}`}
      picture={
        !isLargeText && (
          <View aria-hidden>
            <FigureCanvas
              width={THUMBNAIL_SIZE}
              height={THUMBNAIL_SIZE}
              {...guide.thumbnail}
            />
          </View>
        )
      }
      onPress={() => navigation.push('GuideDetail', { guideId: guide.id })}
    />
  );
}

export default memo(GuideCard);
