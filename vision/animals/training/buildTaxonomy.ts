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

/** Leaves out a group with one known species, unless it is a label: naming it says no more than the species. */
function listInformativeNames({
  checklist,
  networkClasses,
  photoLabels,
}: TaxonomySources): Set<string> {
  const labels = [...networkClasses.map(({ label }) => label), ...photoLabels];
  const names = new Set(
    labels.map(label => checklist.resolveLineage(label)[0]),
  );
  const seenGroups = new Set<string>();
  for (const name of new Set([...checklist.speciesNames, ...names])) {
    for (const group of checklist.resolveLineage(name).slice(1)) {
      if (seenGroups.has(group)) {
        names.add(group);
      }
      seenGroups.add(group);
    }
  }
  return names;
}

export function buildTaxonomy(sources: TaxonomySources): Taxonomy {
  const { checklist, descriptions, networkClasses, photoLabels } = sources;
  const informativeNames = listInformativeNames(sources);
  const labelNames = new Map(
    networkClasses.map(({ label, commonName }) => [label, commonName]),
  );
  const rows = new Map<string, TaxonRow>();

  function addTaxon(lineage: string[], type: SpeciesType): TaxonRow {
    const [scientificName, ...groups] = lineage;
    const parentIndex = groups.findIndex(name => informativeNames.has(name));
    const parent =
      parentIndex < 0 ? null : addTaxon(groups.slice(parentIndex), type);
    const commonName =
      descriptions.commonNames.get(scientificName) ??
      labelNames.get(scientificName);
    const row = rows.get(scientificName) ?? {
      scientificName,
      parentName: parent?.scientificName ?? '',
      name: commonName || (isSpeciesName(scientificName) ? scientificName : ''),
      type,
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
