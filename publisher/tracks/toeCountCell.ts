/** The cell schema of the number of toes that register in a footprint. */
import { z } from 'zod';
import { MAX_TOE_COUNT } from '../../src/types/footprint';
import { numberCell } from '../content/csvCells';

export const toeCountCell = numberCell.pipe(z.int().min(1).max(MAX_TOE_COUNT));
