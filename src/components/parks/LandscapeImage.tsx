/** The image of a park without a photo: a drawn landscape that varies with `seed`. */
import { memo, useId, type ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { formatViewBox } from '../../domain/drawing/box';
import { buildLandscapeLayers } from '../../domain/drawing/landscape/landscapeLayers';
import { LANDSCAPE_VIEW_BOX } from '../../domain/drawing/landscape/terrain';
import { LANDSCAPE_COLORS } from '../../theme/artworkColors';
import type { Landscape } from '../../types/drawing';

interface LandscapeImageProps {
  landscape: Landscape;
  seed: string;
  width: DimensionValue;
  height: DimensionValue;
}

/** Decorative: it suggests the terrain and does not depict the park. */
function LandscapeImage({
  landscape,
  seed,
  width,
  height,
}: LandscapeImageProps): ReactElement {
  const skyGradientId = useId();
  const colors = LANDSCAPE_COLORS[landscape];

  return (
    <View aria-hidden style={{ width, height }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={formatViewBox(LANDSCAPE_VIEW_BOX)}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id={skyGradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.skyTop} />
            <Stop offset="0.68" stopColor={colors.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect {...LANDSCAPE_VIEW_BOX} fill={`url(#${skyGradientId})`} />
        {buildLandscapeLayers(landscape, seed).map(
          ({ colorRole, path }, index) => (
            <Path key={index} d={path} fill={colors[colorRole]} />
          ),
        )}
      </Svg>
    </View>
  );
}

export default memo(LandscapeImage);
