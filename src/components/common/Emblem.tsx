/** Pugmark's emblem. It is decorative, because the app's name is always displayed with it. */
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatViewBox } from '../../domain/drawing/box';
import {
  buildEmblemPath,
  EMBLEM_DISC_PATH,
  EMBLEM_VIEW_BOX,
} from '../../domain/drawing/emblem';
import { EMBLEM_COLORS } from '../../theme/artworkColors';

interface EmblemProps {
  size: number;
}

function Emblem({ size }: EmblemProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={formatViewBox(EMBLEM_VIEW_BOX)}>
        <Path d={EMBLEM_DISC_PATH} fill={EMBLEM_COLORS.background} />
        <Path d={buildEmblemPath()} fill={EMBLEM_COLORS.foreground} />
      </Svg>
    </View>
  );
}

export default memo(Emblem);
