/** A Markdown image: a figure or gait diagram from the catalog, with its caption. Any other source renders nothing. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseImageSource } from '../../domain/guides/guideReferences';
import { useGuideFigure } from '../../hooks/useGuideQueries';
import { SPACING } from '../../theme/metrics';
import AppText from '../common/AppText';
import Card from '../common/Card';
import QueryBoundary from '../common/QueryBoundary';
import GaitDiagram from '../tracks/GaitDiagram';
import FigureDiagram from './FigureDiagram';

interface GuideImageProps {
  source: string;
  caption: string;
}

function CatalogFigure({ figureId }: { figureId: string }): ReactElement {
  const figureQuery = useGuideFigure(figureId);
  return (
    <QueryBoundary query={figureQuery}>
      {figure => <FigureDiagram figure={figure} />}
    </QueryBoundary>
  );
}

export default function GuideImage({
  source,
  caption,
}: GuideImageProps): ReactNode {
  const image = parseImageSource(source);
  if (!image) {
    return null;
  }
  return (
    <View style={styles.figure}>
      <Card>
        {image.type === 'gait' ? (
          <GaitDiagram gait={image.gait} />
        ) : (
          <CatalogFigure figureId={image.id} />
        )}
      </Card>
      <AppText variant="scientific" color="secondaryText">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: SPACING.sm, marginVertical: SPACING.xs },
});
