/** User-facing text for the traits of a footprint that fit a species and those that do not. */
import type { FootprintMatch, FootprintTrait } from '../../types/footprint';
import type { UnitSystem } from '../../types/settings';
import { CLAW_LABELS, formatDimension, SHAPE_LABELS } from './footprintLabels';

const TRAIT_LABELS: Record<FootprintTrait, string> = {
  shape: 'shape',
  toeCount: 'toes',
  claws: 'claws',
  length: 'length',
  width: 'width',
  gait: 'trail',
  range: 'place',
};

function describeExpectedValue(
  trait: FootprintTrait,
  { foot, record }: FootprintMatch,
  unitSystem: UnitSystem,
): string {
  switch (trait) {
    case 'shape':
      return SHAPE_LABELS[foot.shape].toLowerCase();
    case 'toeCount':
      return `shows ${foot.toeCount}`;
    case 'claws':
      return CLAW_LABELS[foot.claws].toLowerCase();
    case 'length':
    case 'width':
      return formatDimension(foot[trait], unitSystem);
    case 'gait':
      return `usually a ${record.gait}`;
    case 'range':
      return 'not known here';
  }
}

export function describeMatchedTraits(match: FootprintMatch): string | null {
  const labels = match.matchedTraits.map(trait => TRAIT_LABELS[trait]);
  return labels.length > 0 ? `Fits: ${labels.join(', ')}` : null;
}

export function describeMismatchedTraits(
  match: FootprintMatch,
  unitSystem: UnitSystem,
): string | null {
  const labels = match.mismatchedTraits.map(trait => {
    const expectedValue = describeExpectedValue(trait, match, unitSystem);
    return `${TRAIT_LABELS[trait]} (${expectedValue})`;
  });
  return labels.length > 0 ? `Doesn’t fit: ${labels.join(', ')}` : null;
}
