/** Chooses the feet that a status sheet draws: the species' own, or those typical of its relatives. */
import { FOOT_LABELS } from '../../../src/domain/labels';
import { formatFootSize } from '../../../src/domain/tracks/footprintLabels';
import {
  calculateTypicalDimensions,
  findFoot,
  type FootSize,
} from '../../../src/domain/tracks/footSize';
import type { FootDrawing, FootprintForm } from '../../../src/types/drawing';
import type { FootprintRecord } from '../../../src/types/footprint';
import { FEET, type Foot } from '../../../src/types/observation';

export interface SheetFoot {
  label: string;
  drawing: FootDrawing;
  /** Both are undefined for a species without its own record. */
  size?: FootSize;
  sizeText?: string;
}

export function composeSheetFeet(
  form: FootprintForm,
  record: FootprintRecord | undefined,
  isBird: boolean,
): SheetFoot[] {
  const taxonFeet: readonly Foot[] = isBird ? ['hind'] : FEET;
  const feet = record?.feet.map(({ foot }) => foot) ?? taxonFeet;
  return feet.map(foot => {
    const footRecord = record && findFoot(record, foot);
    return {
      label: feet.length === 1 ? 'Foot' : `${FOOT_LABELS[foot]} foot`,
      drawing: form[foot],
      size: footRecord && calculateTypicalDimensions(footRecord),
      sizeText:
        footRecord &&
        `${formatFootSize(footRecord, 'metric')}\n${formatFootSize(
          footRecord,
          'imperial',
        )}`,
    };
  });
}
