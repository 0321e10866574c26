/** A journal list card: thumbnail, species, time, a text excerpt and what else is recorded. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFootprintSize } from '../../domain/journal/entryText';
import { formatTimestamp } from '../../domain/time/timestamps';
import { formatCount } from '../../domain/units/formatNumber';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useSettings';
import { SPACING } from '../../theme/metrics';
import type { JournalEntry } from '../../types/journal';
import type { UnitSystem } from '../../types/settings';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon, { type IconName } from '../common/Icon';
import Touchable from '../common/Touchable';
import EntryThumbnail from './EntryThumbnail';

interface EntryCardProps {
  entry: JournalEntry;
}

interface EntryDetail {
  icon: IconName;
  label: string;
}

/** Enough for two lines, so that the rest of a long text is never laid out. */
const EXCERPT_PATTERN = /^.{0,240}/u;

function listDetails(
  entry: JournalEntry,
  unitSystem: UnitSystem,
): EntryDetail[] {
  const details: EntryDetail[] = [];
  const footprintSize = formatFootprintSize(entry, unitSystem);
  if (footprintSize) {
    details.push({ icon: 'ruler', label: footprintSize });
  }
  if (entry.photoUris.length > 1) {
    details.push({
      icon: 'image-multiple-outline',
      label: formatCount(entry.photoUris.length, 'photo'),
    });
  }
  if (entry.lat !== null) {
    details.push({ icon: 'map-marker-outline', label: 'Position' });
  }
  return details;
}

function EntryCard({ entry }: EntryCardProps): ReactElement {
  const navigation = useAppNavigation();
  const details = listDetails(entry, useSetting('unitSystem'));
  const observedAt = formatTimestamp(entry.observedAt);
  const excerpt = EXCERPT_PATTERN.exec(
    entry.text.replace(/\s+/g, ' ').trim(),
  )?.[0];
  const labelParts = [
    entry.speciesName,
    observedAt,
    ...details.map(detail => detail.label),
    excerpt,
  ];
  return (
    <Touchable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('JournalEditor', { entryId: entry.id })
      }
    >
      <Card style={styles.card}>
        <EntryThumbnail
          speciesId={entry.speciesId}
          photoFileName={entry.photoUris[0]}
          size={72}
        />
        <View style={styles.texts}>
          <AppText variant="cardTitle">{entry.speciesName}</AppText>
          <AppText variant="detail" color="heading">
            {observedAt}
          </AppText>
          {excerpt ? (
            <AppText variant="detail" color="secondaryText" numberOfLines={2}>
              {excerpt}
            </AppText>
          ) : null}
          <View style={styles.details}>
            {details.map(({ icon, label }) => (
              <View key={icon} style={styles.detail}>
                <Icon name={icon} size={14} color="highlight" />
                <AppText
                  variant="caption"
                  color="highlight"
                  style={styles.detailLabel}
                >
                  {label}
                </AppText>
              </View>
            ))}
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

export default memo(EntryCard);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    padding: SPACING.cardGap,
  },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  detail: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
  },
  detailLabel: { flexShrink: 1 },
});
