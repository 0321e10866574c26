/** The ranked species of the footprint key, each with a checkbox for the comparison. */
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { FootprintMatch } from '../../types/footprint';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Notice from '../common/Notice';
import Touchable from '../common/Touchable';
import FootprintMatchCard from './FootprintMatchCard';

interface FootprintMatchListProps {
  matches: readonly FootprintMatch[];
  selectedIds: readonly string[];
  onMatchPress: (match: FootprintMatch) => void;
  onToggleSelection: (speciesId: string) => void;
}

const PAGE_SIZE = 5;

export default function FootprintMatchList({
  matches,
  selectedIds,
  onMatchPress,
  onToggleSelection,
}: FootprintMatchListProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hasFullMatch = matches.some(
    match => match.mismatchedTraits.length === 0,
  );

  function renderCheckbox({ species }: FootprintMatch): ReactElement {
    const isSelected = selectedIds.includes(species.id);
    return (
      <Touchable
        role="checkbox"
        aria-label={`Compare ${species.commonName}`}
        aria-checked={isSelected}
        onPress={() => onToggleSelection(species.id)}
        style={styles.checkbox}
      >
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={isSelected ? 'highlight' : 'secondaryText'}
        />
        <AppText variant="caption" color="secondaryText">
          Compare
        </AppText>
      </Touchable>
    );
  }

  return (
    <>
      {!hasFullMatch && (
        <Notice message="None of these fits every answer. Check a second print: one is often two feet on top of each other." />
      )}
      {matches.slice(0, visibleCount).map(match => (
        <FootprintMatchCard
          key={match.species.id}
          match={match}
          onPress={onMatchPress}
          accessory={renderCheckbox(match)}
        />
      ))}
      {visibleCount < matches.length && (
        <Button
          variant="text"
          label="Show more matches"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  checkbox: { alignItems: 'center', justifyContent: 'center' },
});
