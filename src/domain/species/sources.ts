/** User-facing names of the data sources, and which source each fact comes from. */
import type { SourceId, SpeciesProfile } from '../../types/speciesProfile';

interface SourceCredit {
  /** Such as "Names, status". */
  facts: string;
  label: string;
}

export const SOURCE_LABELS: Record<SourceId, string> = {
  mdd: 'Mammal Diversity Database v2.4 (2026)',
  combine: 'COMBINE (Soria et al. 2021)',
  pantheria: 'PanTHERIA (Jones et al. 2009)',
  phylacine: 'PHYLACINE 1.2.1 (Faurby et al. 2018)',
  eltontraits: 'EltonTraits 1.0 (Wilman et al. 2014)',
  avilist: 'AviList v2025',
  avonet: 'AVONET (Tobias et al. 2022)',
  ioc: 'IOC World Bird List 10.2 (2020)',
  garnett: 'Australian birds (Garnett et al. 2015)',
  storchova: 'European birds (Storchová & Hořák 2018)',
  'atlantic-birds': 'Atlantic Forest birds (Rodrigues et al. 2019)',
  amniote: 'Amniote database (Myhrvold et al. 2015)',
  anage: 'AnAge (de Magalhães & Costa 2009)',
  repttraits: 'ReptTraits (Oskyrko et al. 2024)',
  squambase: 'SquamBase (Meiri 2024)',
  gard: 'GARD 1.1 (Roll et al. 2017)',
  amphibiaweb: 'AmphibiaWeb (2025)',
  amphibio: 'AmphiBIO (Oliveira et al. 2017)',
  npspecies: 'NPSpecies (US National Park Service)',
  'model-written': 'Model-written, approximate',
};

/** The age of the Red List categories that each source carries. */
const STATUS_SOURCE_LABELS: Partial<Record<SourceId, string>> = {
  mdd: 'IUCN Red List 2025-2, via the Mammal Diversity Database',
  avilist: 'IUCN Red List as of June 2025, via AviList',
  squambase: 'IUCN Red List as of October 2023, via SquamBase',
  repttraits: 'IUCN Red List, via ReptTraits (2024)',
  amphibiaweb: 'IUCN Red List, via AmphibiaWeb (undated, may be out of date)',
  'model-written': 'Model-written, not checked against the IUCN Red List',
};

const SOURCE_FIELDS = [
  { field: 'taxonomySource', fact: 'Names' },
  { field: 'iucnSource', fact: 'Status' },
  { field: 'dietSource', fact: 'Diet' },
  { field: 'sizeSource', fact: 'Size' },
  { field: 'weightSource', fact: 'Weight' },
] as const;

export function getStatusSourceLabel(iucnSource: SourceId): string {
  return STATUS_SOURCE_LABELS[iucnSource] ?? SOURCE_LABELS[iucnSource];
}

/** Returns one credit per source, with the facts that it supplies. */
export function listSourceCredits(
  species: Pick<SpeciesProfile, (typeof SOURCE_FIELDS)[number]['field']>,
): SourceCredit[] {
  const factsBySource = new Map<SourceId, string>();
  for (const { field, fact } of SOURCE_FIELDS) {
    const sourceId = species[field];
    if (sourceId !== null) {
      const facts = factsBySource.get(sourceId);
      factsBySource.set(
        sourceId,
        facts ? `${facts}, ${fact.toLowerCase()}` : fact,
      );
    }
  }
  return Array.from(factsBySource, ([sourceId, facts]) => ({
    facts,
    label: SOURCE_LABELS[sourceId],
  }));
}
