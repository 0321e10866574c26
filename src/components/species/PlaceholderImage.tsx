/** The image of a species without a photo: its silhouette and footprint on a habitat tint. */
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { buildFitTransform } from '../../domain/drawing/box';
import { calculatePlaceholderLayout } from '../../domain/drawing/placeholderLayout';
import { useSpeciesArtwork } from '../../hooks/useDrawings';
import { HABITAT_COLORS } from '../../theme/artworkColors';
import { useTheme } from '../../theme/useTheme';
import type { SpeciesSummary } from '../../types/species';
import FootprintPaths from '../tracks/FootprintPaths';

interface PlaceholderImageProps {
  species: Pick<
    SpeciesSummary,
    'habitat' | 'silhouetteKey' | 'pawIllustrationKey'
  >;
  width: number;
  height: number;
}

/** Two overlapping contours in a unit square, which suit both hills and waves. */
const BACKDROP_PATHS = [
  'M0,0.74C0.2,0.62 0.38,0.7 0.56,0.77S0.86,0.8 1,0.72V1H0Z',
  'M0,0.9C0.2,0.95 0.36,0.84 0.58,0.85S0.86,0.94 1,0.88V1H0Z',
];

/** Decorative: the species' name is always displayed beside it. */
function PlaceholderImage({
  species,
  width,
  height,
}: PlaceholderImageProps): ReactElement {
  const theme = useTheme();
  const { data: artwork } = useSpeciesArtwork(species);
  const { background, accent } =
    HABITAT_COLORS[theme.name][species.habitat ?? 'unknown'];
  const { isWide, silhouetteBox, footprintBox } = calculatePlaceholderLayout(
    { width, height },
    species.pawIllustrationKey !== null,
  );

  return (
    <View aria-hidden style={{ width, height, backgroundColor: background }}>
      {artwork && (
        <Svg width={width} height={height}>
          {isWide && (
            <>
              <Circle
                cx={silhouetteBox.x + silhouetteBox.width / 2}
                cy={height * 0.48}
                r={height * 0.4}
                fill={accent}
                fillOpacity={0.12}
              />
              {BACKDROP_PATHS.map(path => (
                <Path
                  key={path}
                  d={path}
                  transform={`scale(${width} ${height})`}
                  fill={accent}
                  fillOpacity={0.09}
                />
              ))}
            </>
          )}
          <Path
            d={artwork.silhouette.path}
            fillRule={artwork.silhouette.fillRule}
            transform={buildFitTransform(
              artwork.silhouette.boundingBox,
              silhouetteBox,
            )}
            fill={theme.colors.artwork}
          />
          {artwork.footprint && (
            <FootprintPaths
              drawing={artwork.footprint}
              transform={buildFitTransform(
                artwork.footprint.boundingBox,
                footprintBox,
              )}
              fill={accent}
            />
          )}
        </Svg>
      )}
    </View>
  );
}

export default memo(PlaceholderImage);
