/** A grid of mutually exclusive answers, each an image above a label. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRID_GAP, useGridLayout } from '../../hooks/useGridLayout';
import { RADII, SPACING } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';
import { createThemedStyles } from '../../theme/useTheme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

export interface ImageOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  image: ReactNode;
}

interface ImageOptionGridProps<Value> {
  label: string;
  options: readonly ImageOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  minTileWidth?: number;
}

export default function ImageOptionGrid<Value>({
  label,
  options,
  value,
  onChange,
  minTileWidth = 90,
}: ImageOptionGridProps<Value>): ReactElement {
  const styles = useStyles();
  const { tileWidth } = useGridLayout(minTileWidth, options.length);

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={
              option.detail ? `${option.label}, ${option.detail}` : option.label
            }
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.tile,
              { width: tileWidth },
              isSelected && styles.selectedTile,
            ]}
          >
            <View aria-hidden style={styles.image}>
              {option.image}
            </View>
            <AppText variant="detail" isCentered style={styles.label}>
              {option.label}
            </AppText>
            {option.detail ? (
              <AppText variant="caption" color="secondaryText" isCentered>
                {option.detail}
              </AppText>
            ) : null}
            {isSelected && (
              <View style={styles.checkMark}>
                <Icon name="check-circle" size={18} color="highlight" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
    tile: {
      paddingHorizontal: SPACING.xs,
      paddingVertical: 12,
      borderRadius: RADII.medium,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    selectedTile: {
      borderColor: colors.highlight,
      backgroundColor: colors.keyFigurePanel,
    },
    image: { alignItems: 'center', marginBottom: 6 },
    label: { fontFamily: FONTS.semiBold },
    checkMark: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
  }),
);
