/** The SVG paths of one foot drawing, for use inside an Svg element. */
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { getFootprintLayers } from '../../domain/drawing/footprintLayers';
import type { FootDrawing } from '../../types/drawing';

interface FootprintPathsProps {
  drawing: FootDrawing;
  fill: string;
  transform?: string;
}

export default function FootprintPaths({
  drawing,
  fill,
  transform,
}: FootprintPathsProps): ReactElement {
  return (
    <>
      {getFootprintLayers(drawing).map(({ opacity, path }) => (
        <Path
          key={opacity}
          d={path}
          fill={fill}
          fillOpacity={opacity}
          transform={transform}
        />
      ))}
    </>
  );
}
