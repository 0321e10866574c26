/** One layer of a figure as SVG: a footprint form, a silhouette or a path, in the theme's colors. */
import type { ReactElement, ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { buildFitTransform } from '../../domain/drawing/box';
import { useFootprintForm, useSpeciesArtwork } from '../../hooks/useDrawings';
import type { ColorRole } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import type {
  FigureColor,
  FigureFootprintLayer,
  FigureLayer,
  FigureSilhouetteLayer,
} from '../../types/guideFigure';
import FootprintPaths from '../tracks/FootprintPaths';

interface FigureLayerShapeProps {
  layer: FigureLayer;
}

interface ShapeProps<Layer> {
  layer: Layer;
  color: string;
}

const COLOR_ROLES: Record<FigureColor, ColorRole> = {
  artwork: 'artwork',
  accent: 'error',
  green: 'successText',
  muted: 'secondaryText',
  background: 'card',
};
const DASH_PATTERN = [3, 5];

function FootprintShape({
  layer,
  color,
}: ShapeProps<FigureFootprintLayer>): ReactNode {
  const drawing = useFootprintForm(layer.formKey).data?.[layer.foot];
  if (!drawing) {
    return null;
  }
  const box = drawing.measuredBox;
  const scale = layer.length / box.height;
  const transform = [
    `translate(${layer.center.join(' ')})`,
    `rotate(${layer.rotationDegrees})`,
    `scale(${layer.side === 'left' ? -scale : scale} ${scale})`,
    `translate(${-box.x - box.width / 2} ${-box.y - box.height / 2})`,
  ].join(' ');
  return (
    <G opacity={layer.opacity} transform={transform}>
      <FootprintPaths drawing={drawing} fill={color} />
    </G>
  );
}

function SilhouetteShape({
  layer,
  color,
}: ShapeProps<FigureSilhouetteLayer>): ReactNode {
  const {
    silhouetteKey,
    center: [centerX, centerY],
    size,
    opacity,
  } = layer;
  const silhouette = useSpeciesArtwork({
    silhouetteKey,
    pawIllustrationKey: null,
  }).data?.silhouette;
  if (!silhouette) {
    return null;
  }
  const box = {
    x: centerX - size / 2,
    y: centerY - size / 2,
    width: size,
    height: size,
  };
  return (
    <Path
      d={silhouette.path}
      fill={color}
      fillRule={silhouette.fillRule}
      fillOpacity={opacity}
      transform={buildFitTransform(silhouette.boundingBox, box)}
    />
  );
}

export default function FigureLayerShape({
  layer,
}: FigureLayerShapeProps): ReactElement {
  const color = useTheme().colors[COLOR_ROLES[layer.color]];
  if (layer.type === 'footprint') {
    return <FootprintShape layer={layer} color={color} />;
  }
  if (layer.type === 'silhouette') {
    return <SilhouetteShape layer={layer} color={color} />;
  }
  if (layer.strokeWidth === undefined) {
    return <Path d={layer.path} fill={color} fillOpacity={layer.opacity} />;
  }
  return (
    <Path
      d={layer.path}
      fill="none"
      stroke={color}
      strokeOpacity={layer.opacity}
      strokeWidth={layer.strokeWidth}
      strokeDasharray={layer.isDashed ? DASH_PATTERN : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
