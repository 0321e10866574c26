/** The objects that can calibrate the ruler. */
import type { RulerReference } from '../../types/ruler';

/** An ISO/IEC 7810 ID-1 card. */
export const CARD_SIZE_MM = { width: 85.6, height: 53.98 };
const CUSTOM_REFERENCE_ID = 'custom';
export const MAX_CUSTOM_LENGTH_MM = 1000;

function createCoin(
  id: string,
  name: string,
  lengthMm: number,
): RulerReference {
  return { id, kind: 'coin', name, lengthMm };
}

export const DEFAULT_REFERENCE = createCoin('coin', 'Coin', 24);

/** Round coins only: the width of a polygonal coin can depend on the direction. */
export const COIN_REFERENCES: readonly RulerReference[] = [
  DEFAULT_REFERENCE,
  createCoin('us-quarter', 'US quarter', 24.26),
  createCoin('us-cent', 'US penny', 19.05),
  createCoin('euro-1', '1 euro', 23.25),
  createCoin('euro-2', '2 euros', 25.75),
  createCoin('uk-10-pence', 'UK 10p', 24.5),
  createCoin('uk-2-pounds', 'UK £2', 28.4),
  createCoin('poland-5-zloty', '5 złoty', 24),
  createCoin('canada-quarter', 'Canadian quarter', 23.88),
  createCoin('canada-2-dollars', 'Canadian $2', 28),
  createCoin('australia-1-dollar', 'Australian $1', 25),
  createCoin('south-africa-5-rand', '5 rand', 26),
  createCoin('india-10-rupees', '10 Indian rupees', 27),
  createCoin('brazil-1-real', '1 real', 27),
  createCoin('japan-100-yen', '100 yen', 22.6),
];

export const CARD_CORNERS_REFERENCE: RulerReference = {
  id: 'card-corners',
  kind: 'cardCorners',
  name: 'Card corners',
  lengthMm: CARD_SIZE_MM.width,
};

export const CARD_EDGE_REFERENCE: RulerReference = {
  id: 'card-edge',
  kind: 'cardEdge',
  name: 'Card edge',
  lengthMm: CARD_SIZE_MM.width,
};

export function createCustomReference(lengthMm: number): RulerReference {
  return {
    id: CUSTOM_REFERENCE_ID,
    kind: 'custom',
    name: 'Known length',
    lengthMm,
  };
}

/** Returns the default coin when the stored settings name no usable reference. */
export function resolveReference(
  referenceId: string | null,
  customLengthMm: number | null,
): RulerReference {
  if (referenceId === CUSTOM_REFERENCE_ID && customLengthMm !== null) {
    return createCustomReference(customLengthMm);
  }
  const references = [
    CARD_CORNERS_REFERENCE,
    CARD_EDGE_REFERENCE,
    ...COIN_REFERENCES,
  ];
  return references.find(({ id }) => id === referenceId) ?? DEFAULT_REFERENCE;
}
