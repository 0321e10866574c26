/** Builds the tree of every taxon that a training label or one of Google's classes names. */
import type { SpeciesType } from '../../../src/types/species';
import {
  createTaxonomy,
  isSpeciesName,
  type Taxonomy,
  type TaxonRow,
} from '../taxonomy';
import type { Checklist } from './loadChecklist';
import type { Descriptions } from './loadDescriptions';
import type { NetworkClass } from './loadNetworkClasses';

interface TaxonomySources {
  checklist: Checklist;
  descriptions: Descriptions;
  networkClasses: NetworkClass[];
  photoLabels: string[];
}

function countSpeciesByGroup(
  checklist: Checklist,
  labeledNames: Set<string>,
): Map<string, number> {
  const speciesCounts = new Map<string, number>();
  const names = new Set([...checklist.speciesNames, ...labeledNames]);
  for (const name of [...names].filter(isSpeciesName)) {
    for (const group of checklist.resolveLineage(name).slice(1)) {
      speciesCounts.set(group, (speciesCounts.get(group) ?? 0) + 1);
    }
  }
  return speciesCounts;
}

export function buildTaxonomy(sources: TaxonomySources): Taxonomy {
  const { checklist, descriptions, networkClasses, photoLabels } = sources;
  const labels = [...networkClasses.map(({ label }) => label), ...photoLabels];
  const labeledNames = new Set(
    labels.map(label => checklist.resolveLineage(label)[0]),
  );
  const speciesCounts = countSpeciesByGroup(checklist, labeledNames);
  const networkCommonNames = new Map(
    networkClasses.map(({ label, commonName }) => [label, commonName]),
  );
  const rows = new Map<string, TaxonRow>();

  function addTaxon(lineage: string[], type: SpeciesType): TaxonRow {
    const [scientificName, ...groups] = lineage;
    // A group with one species is redundant, so it is omitted unless it is a label.
    const parentIndex = groups.findIndex(
      name => labeledNames.has(name) || speciesCounts.get(name) !== 1,
    );
    const parent =
      parentIndex < 0 ? null : addTaxon(groups.slice(parentIndex), type);
    const commonName =
      descriptions.commonNames.get(scientificName) ??
      networkCommonNames.get(scientificName);
    const row = rows.get(scientificName) ?? {
      scientificName,
      parentName: parent?.scientificName ?? '',
      name: commonName || (isSpeciesName(scientificName) ? scientificName : ''),
      type,
      speciesCount: speciesCounts.get(scientificName) ?? 1,
      reason: descriptions.formatReason(lineage),
      imagenet: [],
      bird: [],
      insect: [],
    };
    rows.set(scientificName, row);
    return row;
  }

  function addLabel(
    label: string,
    knownType: SpeciesType | undefined,
  ): TaxonRow {
    const lineage = checklist.resolveLineage(label);
    const type =
      knownType ??
      rows.get(lineage[0])?.type ??
      checklist.getFamilyType(lineage[lineage.length - 1]);
    if (type === null) {
      throw new Error(
        `label must belong to a family in species.csv or identification/extra-families.csv, received "${label}"`,
      );
    }
    return addTaxon(lineage, type);
  }

  for (const { networkName, classIndex, label } of networkClasses) {
    const row = addLabel(
      label,
      networkName === 'imagenet' ? undefined : networkName,
    );
    row[networkName].push(classIndex);
  }
  photoLabels.forEach(label => addLabel(label, undefined));
  return createTaxonomy([...rows.values()]);
}
