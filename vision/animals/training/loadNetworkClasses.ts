/** Lists the taxon that each class of Google's three networks names. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { readTable } from '../../dataset/readTable';
import { NETWORK_FILES, type NetworkName } from '../../pretrained/modelFiles';
import { loadLabelOverrides } from './loadLabelOverrides';

/** Matches "Genus species [subspecies] (English name)", but not "background" or a hybrid. */
const INATURALIST_LABEL_PATTERN = /^([A-Z][a-z]+(?: [a-z-]+)+) \((.*)\)$/;

const imagenetRowSchema = z.object({
  firstIndex: z.coerce.number().int(),
  lastIndex: z.coerce.number().int(),
  taxon: z.string(),
});

export interface NetworkClass {
  networkName: NetworkName;
  classIndex: number;
  /** A scientific name, possibly an old one. */
  label: string;
  /** Empty when the network's label has none. */
  commonName: string;
}

export function loadNetworkClasses(
  contentDirectory: string,
  modelDirectory: string,
): NetworkClass[] {
  const overrides = loadLabelOverrides(contentDirectory, 'inaturalist');
  const imagenetRows = readTable(
    path.join(contentDirectory, 'identification/imagenet-classes.csv'),
    imagenetRowSchema,
  );

  const classes: NetworkClass[] = [];
  for (const { firstIndex, lastIndex, taxon } of imagenetRows) {
    for (let classIndex = firstIndex; classIndex <= lastIndex; classIndex++) {
      classes.push({
        networkName: 'imagenet',
        classIndex,
        label: taxon,
        commonName: '',
      });
    }
  }
  for (const networkName of ['bird', 'insect'] as const) {
    const labelPath = path.join(
      modelDirectory,
      NETWORK_FILES[networkName].labels.fileName,
    );
    // The files write an apostrophe as an escape sequence.
    const lines = readFileSync(labelPath, 'utf8')
      .replaceAll('\\u2019', "'")
      .split(/\r?\n/);
    for (const [classIndex, line] of lines.entries()) {
      const [, name, commonName] = INATURALIST_LABEL_PATTERN.exec(line) ?? [];
      if (name !== undefined) {
        const label = overrides.get(name) ?? name;
        classes.push({ networkName, classIndex, label, commonName });
      }
    }
  }
  return classes;
}
