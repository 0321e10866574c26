/** The photo and the lines between its marks, seen through an animated viewport. */
import type { ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import type { MarkSegment } from '../../domain/ruler/markSequence';
import type { PhotoViewport } from '../../domain/ruler/photoViewport';
import type { MarkDrag } from '../../hooks/useMarkDrag';
import type { LocalImage } from '../../types/device';
import ViewportImage from '../common/ViewportImage';
import SegmentLine from './SegmentLine';

export interface PhotoLayerProps {
  photo: LocalImage;
  segments: readonly MarkSegment[];
  livePixels: MarkDrag['livePixels'];
  viewport: DerivedValue<PhotoViewport>;
}

export default function PhotoLayer({
  photo,
  segments,
  livePixels,
  viewport,
}: PhotoLayerProps): ReactElement {
  return (
    <>
      <ViewportImage photo={photo} viewport={viewport} />
      {segments.map(segment => (
        <SegmentLine
          key={`${segment.startIndex}-${segment.endIndex}`}
          segment={segment}
          livePixels={livePixels}
          viewport={viewport}
        />
      ))}
    </>
  );
}
