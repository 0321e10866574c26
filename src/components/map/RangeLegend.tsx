/** Says what kind of range a map shows, and where it comes from. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRangeSources } from '../../domain/map/rangeSources';
import { RANGE_KIND_LABELS } from '../../domain/ranges/speciesRange';
import {
  MAP_SIZES,
  OUTLINE_MAP_COLORS,
  RANGE_FILL_OPACITY,
} from '../../theme/mapColors';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { SpeciesRange } from '../../types/speciesRange';
import AppText from '../common/AppText';

interface RangeLegendProps {
  range: SpeciesRange;
}

export default function RangeLegend({ range }: RangeLegendProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.legend}>
      <View style={styles.swatch}>
        <View style={styles.swatchFill} />
      </View>
      <View style={styles.texts}>
        <AppText variant="detail">{RANGE_KIND_LABELS[range.kind]}</AppText>
        <AppText variant="caption" color="secondaryText">
          {formatRangeSources(range.sources)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ name }) =>
  StyleSheet.create({
    legend: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      gap: SPACING.sm,
    },
    swatch: {
      width: 22,
      height: 15,
      marginTop: 2,
      borderRadius: 3,
      borderWidth: MAP_SIZES.rangeOutlineWidth,
      borderColor: OUTLINE_MAP_COLORS[name].rangeOutline,
    },
    swatchFill: {
      flex: 1,
      opacity: RANGE_FILL_OPACITY,
      backgroundColor: OUTLINE_MAP_COLORS[name].range,
    },
    texts: { flex: 1 },
  }),
);
