/** Composes the text of a status sheet from a species' catalog entry. */
import {
  CONTINENT_LABELS,
  DIET_LABELS,
  IUCN_STATUS_LABELS,
  SPECIES_TYPE_LABELS,
} from '../../../src/domain/labels';
import { composeDescription } from '../../../src/domain/species/composeDescription';
import {
  formatSize,
  formatWeight,
  type FormattedFigure,
} from '../../../src/domain/species/formatFigures';
import { createReferenceLinks } from '../../../src/domain/species/referenceLinks';
import {
  getStatusSourceLabel,
  listSourceCredits,
} from '../../../src/domain/species/sources';
import type { Habitat, IucnStatus } from '../../../src/types/species';
import type { ReferenceLink } from '../../../src/types/speciesProfile';
import type { SpeciesEntry } from '../../species/loadSpeciesEntries';

export interface SheetFact {
  label: string;
  value: string;
  detail?: string;
}

export interface SheetStatus {
  category: IucnStatus | null;
  title: string;
  explanation: string;
  sourceLabel: string | null;
}

export interface SheetText {
  commonName: string;
  scientificName: string;
  status: SheetStatus;
  description: string;
  facts: SheetFact[];
  links: readonly ReferenceLink[];
  credits: string;
}

const STATUS_EXPLANATIONS: Record<IucnStatus, string> = {
  LC: 'Its worldwide risk of extinction is low, although it can still be scarce or declining in places.',
  NT: 'It is not classed as threatened, but it comes close, or is likely to soon.',
  VU: 'It is threatened: its risk of extinction in the wild is high.',
  EN: 'It is threatened: its risk of extinction in the wild is very high.',
  CR: 'It is threatened: its risk of extinction in the wild is extremely high.',
  EW: 'It survives only in captivity, or well outside its former range.',
  EX: 'The last individual has died, beyond reasonable doubt.',
  DD: 'Too little is known to judge its risk of extinction. It may still be threatened.',
  NE: 'It has no Red List assessment under this name, which says nothing about its risk.',
};

const HABITAT_LABELS: Record<Habitat, string> = {
  forest: 'Forest or woodland',
  grassland: 'Grassland or savanna',
  desert: 'Desert',
  mountain: 'Mountains',
  wetland: 'In or near water',
  marine: 'Sea or coast',
  polar: 'Polar regions',
  farmland: 'Farmland or settlements',
};

const DOMESTIC_STATUS: SheetStatus = {
  category: null,
  title: 'Domestic animal',
  explanation:
    'The IUCN Red List does not assess domestic forms, so it has no category, and no wild range is mapped.',
  sourceLabel: null,
};

const UNKNOWN_STATUS: SheetStatus = {
  category: null,
  title: 'No category recorded',
  explanation:
    'Pugmark’s sources give no Red List category for it. The link below shows whether it has been assessed.',
  sourceLabel: null,
};

function describeStatus({
  isDomestic,
  iucnStatus,
  iucnSource,
}: SpeciesEntry): SheetStatus {
  if (isDomestic) {
    return DOMESTIC_STATUS;
  }
  if (iucnStatus === null) {
    return UNKNOWN_STATUS;
  }
  return {
    category: iucnStatus,
    title: IUCN_STATUS_LABELS[iucnStatus],
    explanation: STATUS_EXPLANATIONS[iucnStatus],
    sourceLabel: iucnSource && getStatusSourceLabel(iucnSource),
  };
}

/** One sheet serves every user, so it gives both unit systems. */
function createFigureFact(
  metric: FormattedFigure | null,
  imperial: FormattedFigure | null,
): SheetFact | null {
  if (!metric || !imperial) {
    return null;
  }
  const detail = metric.isApproximate
    ? `${imperial.value}, approximate`
    : imperial.value;
  return { label: metric.label, value: metric.value, detail };
}

function createFact(label: string, value: string | null): SheetFact | null {
  return value ? { label, value } : null;
}

function listFacts(species: SpeciesEntry): SheetFact[] {
  const { habitat, diet, countryNames, continents } = species;
  const regionNames =
    countryNames.length > 0
      ? countryNames
      : continents.map(continent => CONTINENT_LABELS[continent]);
  return [
    createFact('Type', SPECIES_TYPE_LABELS[species.type]),
    createFact('Family', species.family),
    createFact('Main habitat', habitat && HABITAT_LABELS[habitat]),
    createFact(
      'Recorded in',
      regionNames.map(name => name.replace(/^the /, '')).join(', '),
    ),
    createFact('Diet', diet && DIET_LABELS[diet]),
    createFigureFact(
      formatSize(species, 'metric'),
      formatSize(species, 'imperial'),
    ),
    createFigureFact(
      formatWeight(species, 'metric'),
      formatWeight(species, 'imperial'),
    ),
  ].filter(fact => fact !== null);
}

export function composeSheetText(
  species: SpeciesEntry,
  familyCommonName: string | null,
): SheetText {
  return {
    commonName: species.commonName,
    scientificName: species.scientificName,
    status: describeStatus(species),
    description:
      species.description ??
      composeDescription({ ...species, familyCommonName }),
    facts: listFacts(species),
    links: createReferenceLinks(species),
    credits: listSourceCredits(species)
      .map(({ facts, label }) => `${facts}: ${label}.`)
      .join(' '),
  };
}
