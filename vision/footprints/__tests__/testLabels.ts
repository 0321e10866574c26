/** A small label tree for tests. */
import type { FootprintLabel } from '../modelMetadata';

function createLabel(
  scientificName: string,
  parent: string | null,
  forms: string[],
  photoCount = forms.length,
): FootprintLabel {
  return {
    scientificName,
    name: scientificName,
    parent,
    forms,
    groupPattern: 'none',
    reason: `Check ${scientificName}.`,
    photoCount,
  };
}

export const TEST_LABELS = [
  createLabel('Canidae', null, []),
  createLabel('Canis', 'Canidae', []),
  createLabel('Canis familiaris', 'Canis', ['dog']),
  createLabel('Canis lupus', 'Canis', ['wolf']),
  createLabel('Vulpes', 'Canidae', ['red-fox']),
  createLabel('Felidae', null, []),
  createLabel('Puma concolor', 'Felidae', ['cougar']),
  createLabel('Artiodactyla', null, ['deer', 'pig']),
  createLabel('Equidae', null, ['horse'], 0),
];
