/** The image questions of Quick identify about the animal itself. */
import {
  CONTINENT_LABELS,
  DIET_LABELS,
  SPECIES_TYPE_LABELS,
} from '../../domain/labels';
import { SIZE_CLASS_THRESHOLDS_CM } from '../../domain/tracks/traitScore';
import { formatMeasurement } from '../../domain/units/formatMeasurement';
import { CONTINENTS, type Continent } from '../../types/geography';
import type { UnitSystem } from '../../types/settings';
import {
  DIETS,
  SPECIES_TYPES,
  type Diet,
  type SpeciesType,
} from '../../types/species';
import type { ClawAnswer, SizeClass } from '../../types/traitQuery';
import Icon, { type IconName } from '../common/Icon';
import type { ChoiceQuestion } from './createChoiceStep';
import { CLAW_QUESTION, renderExampleFootprint } from './footprintQuestions';
import SilhouetteIcon, { SILHOUETTE_ICON_SIZE } from './SilhouetteIcon';

const TYPE_SILHOUETTE_KEYS: Record<SpeciesType, string> = {
  mammal: 'wolf',
  bird: 'songbird',
  reptile: 'lizard',
  amphibian: 'game-icons-frog',
  fish: 'fish',
  insect: 'butterfly',
  other: 'game-icons-snail',
};

const CONTINENT_SILHOUETTE_KEYS: Record<Continent, string> = {
  Africa: 'giraffe',
  Asia: 'tiger',
  Europe: 'hedgehog',
  NorthAmerica: 'game-icons-bison',
  SouthAmerica: 'llama',
  Oceania: 'game-icons-kangaroo',
  Antarctica: 'game-icons-penguin',
};

const DIET_EXAMPLES: Record<Diet, { icon: IconName; food: string }> = {
  carnivore: { icon: 'food-drumstick', food: 'Meat' },
  herbivore: { icon: 'leaf', food: 'Plants' },
  omnivore: { icon: 'fruit-cherries', food: 'A bit of everything' },
  insectivore: { icon: 'bug', food: 'Insects' },
  piscivore: { icon: 'fish', food: 'Fish' },
};

export const TYPE_QUESTION: ChoiceQuestion<SpeciesType> = {
  title: 'Type',
  question: 'What type of animal is it?',
  hint: 'Answer what you know, and skip the rest.',
  options: SPECIES_TYPES.map(type => ({
    value: type,
    label: SPECIES_TYPE_LABELS[type],
    image: <SilhouetteIcon silhouetteKey={TYPE_SILHOUETTE_KEYS[type]} />,
  })),
};

export function createSizeClassQuestion(
  unitSystem: UnitSystem,
): ChoiceQuestion<SizeClass> {
  const { small, medium, large } = SIZE_CLASS_THRESHOLDS_CM;
  const [smallText, mediumText, largeText] = [small, medium, large].map(
    thresholdCm => formatMeasurement(thresholdCm, 'bodyLengthCm', unitSystem),
  );
  return {
    title: 'Size',
    question: 'How big is it?',
    hint: 'Judge the length of its body. Leave out a mammal’s or lizard’s tail.',
    minTileWidth: 136,
    options: [
      {
        value: 'tiny',
        label: 'Tiny',
        detail: `Under ${smallText}`,
        image: <SilhouetteIcon silhouetteKey="mouse" />,
      },
      {
        value: 'small',
        label: 'Small',
        detail: `${smallText} to ${mediumText}`,
        image: <SilhouetteIcon silhouetteKey="game-icons-rabbit" />,
      },
      {
        value: 'medium',
        label: 'Medium',
        detail: `${mediumText} to ${largeText}`,
        image: <SilhouetteIcon silhouetteKey="fox" />,
      },
      {
        value: 'large',
        label: 'Large',
        detail: `Over ${largeText}`,
        image: <SilhouetteIcon silhouetteKey="moose" />,
      },
    ],
  };
}

export const DIET_QUESTION: ChoiceQuestion<Diet> = {
  title: 'Diet',
  question: 'What does it eat?',
  hint: 'Skip this unless you saw it feeding, or know the kind of animal.',
  options: DIETS.map(diet => ({
    value: diet,
    label: DIET_LABELS[diet],
    detail: DIET_EXAMPLES[diet].food,
    image: <Icon name={DIET_EXAMPLES[diet].icon} size={40} color="artwork" />,
  })),
};

export const CONTINENT_QUESTION: ChoiceQuestion<Continent> = {
  title: 'Continent',
  question: 'On which continent?',
  hint: 'Central America and the Caribbean count as North America.',
  options: CONTINENTS.map(continent => ({
    value: continent,
    label: CONTINENT_LABELS[continent],
    image: (
      <SilhouetteIcon silhouetteKey={CONTINENT_SILHOUETTE_KEYS[continent]} />
    ),
  })),
};

export const CLAW_VISIBILITY_QUESTION: ChoiceQuestion<ClawAnswer> = {
  title: 'Claws',
  question: 'Are claws visible in its print?',
  hint: CLAW_QUESTION.hint,
  options: [
    { value: 'yes', label: 'Yes', image: renderExampleFootprint('wolf') },
    { value: 'no', label: 'No', image: renderExampleFootprint('cougar') },
    {
      value: 'unknown',
      label: 'Unknown',
      image: <Icon name="help" size={SILHOUETTE_ICON_SIZE} color="artwork" />,
    },
  ],
};
