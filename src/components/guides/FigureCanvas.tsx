/** Draws figure layers on a canvas whose origin is at its center. */
import type { ReactElement, ReactNode } from 'react';
import Svg from 'react-native-svg';
import { formatViewBox } from '../../domain/drawing/box';
import type { DrawingSize } from '../../types/drawing';
import type { FigureLayer } from '../../types/guideFigure';
import FigureLayerShape from './FigureLayerShape';

interface FigureCanvasProps extends DrawingSize {
  canvasSize: DrawingSize;
  layers: readonly FigureLayer[];
  /** SVG elements that are drawn over the layers. */
  children?: ReactNode;
}

export default function FigureCanvas({
  width,
  height,
  canvasSize,
  layers,
  children,
}: FigureCanvasProps): ReactElement {
  const viewBox = {
    x: -canvasSize.width / 2,
    y: -canvasSize.height / 2,
    ...canvasSize,
  };
  return (
    <Svg width={width} height={height} viewBox={formatViewBox(viewBox)}>
      {layers.map((layer, layerIndex) => (
        <FigureLayerShape key={layerIndex} layer={layer} />
      ))}
      {children}
    </Svg>
  );
}
