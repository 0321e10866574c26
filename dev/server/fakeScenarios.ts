/** The scenarios of FakeIdentifier. This file has no Node imports, so the preview can list them. */
import type { IdentifierCandidate } from '../../src/types/identification';

export const FAKE_SCENARIOS = [
  'fixed',
  'lowConfidence',
  'unmatched',
  'closeCandidates',
  'group',
  'empty',
  'failure',
  'timeout',
] as const;
export type FakeScenario = (typeof FAKE_SCENARIOS)[number];

const COYOTE = {
  scientificName: 'Canis latrans',
  name: 'Coyote',
  reason:
    'Check for a neat oval print with the two middle claws close together.',
};
const RED_FOX = {
  scientificName: 'Vulpes vulpes',
  name: 'Red Fox',
  reason: 'Check for small, furry toe pads and a bar across the heel pad.',
};
const WOLF = {
  scientificName: 'Canis lupus',
  name: 'Gray Wolf',
  reason: 'Check for a very large print in a straight, purposeful trail.',
};
const DOG = {
  scientificName: 'Canis familiaris',
  name: 'Domestic Dog',
  reason: 'Check for splayed toes, blunt claws and a wandering trail.',
};
const DIRE_WOLF = {
  scientificName: 'Aenocyon dirus',
  name: 'Dire Wolf',
  reason: 'Check for a very large, broad print with four clawed toes.',
};
const DOG_FAMILY = {
  scientificName: 'Canidae',
  name: 'Dog family',
  reason: 'Check for four toes with claw marks and a triangular heel pad.',
};
const CAT_FAMILY = {
  scientificName: 'Felidae',
  name: 'Cat family',
  reason: 'Check for four toes without claw marks and a three-lobed heel pad.',
};

export const CANDIDATES_BY_SCENARIO: Record<
  Exclude<FakeScenario, 'failure' | 'timeout'>,
  IdentifierCandidate[]
> = {
  fixed: [
    { ...COYOTE, confidence: 0.8 },
    { ...RED_FOX, confidence: 0.12 },
    { ...DOG, confidence: 0.05 },
  ],
  lowConfidence: [
    { ...RED_FOX, confidence: 0.39 },
    { ...COYOTE, confidence: 0.17 },
  ],
  unmatched: [
    { ...DIRE_WOLF, confidence: 0.62 },
    { ...WOLF, confidence: 0.21 },
  ],
  closeCandidates: [
    { ...WOLF, confidence: 0.46 },
    { ...DOG, confidence: 0.44 },
  ],
  group: [
    { ...DOG_FAMILY, confidence: 0.86 },
    { ...CAT_FAMILY, confidence: 0.09 },
  ],
  empty: [],
};
