/** The filters of the footprint gallery: the medium, and the species types that it holds. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPECIES_TYPE_LABELS } from '../../domain/labels';
import type {
  GalleryFilter,
  GalleryItem,
  GalleryMedium,
} from '../../domain/tracks/gallery';
import { SPACING } from '../../theme/metrics';
import { SPECIES_TYPES } from '../../types/species';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';
import SegmentedControl from '../common/SegmentedControl';

interface GalleryFiltersProps {
  title?: string;
  /** The items before filtering. */
  items: readonly GalleryItem[];
  filter: GalleryFilter;
  onChange: (filter: GalleryFilter) => void;
}

const MEDIUM_OPTIONS: { value: GalleryMedium; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'drawings', label: 'Drawings' },
  { value: 'photos', label: 'Photos' },
];

export default function GalleryFilters({
  title,
  items,
  filter,
  onChange,
}: GalleryFiltersProps): ReactElement {
  const types = SPECIES_TYPES.filter(type =>
    items.some(item => item.species?.type === type),
  );
  return (
    <View style={styles.container}>
      {title ? (
        <AppText role="heading" variant="header">
          {title}
        </AppText>
      ) : null}
      <SegmentedControl
        label="Show"
        options={MEDIUM_OPTIONS}
        value={filter.medium}
        onChange={medium => onChange({ ...filter, medium })}
      />
      <ChipGroup>
        {types.map(type => (
          <Chip
            key={type}
            label={SPECIES_TYPE_LABELS[type]}
            isSelected={type === filter.type}
            onPress={() =>
              onChange({ ...filter, type: type === filter.type ? null : type })
            }
          />
        ))}
      </ChipGroup>
      {filter.medium !== 'photos' && (
        <AppText variant="caption" color="secondaryText">
          Drawings show the larger foot and its length, grouped by shape.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
});
