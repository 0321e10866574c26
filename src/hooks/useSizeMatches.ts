/** Ranks species by an observation's measured size, at the selected location. */
import { useMemo } from 'react';
import type { Observation } from '../types/observation';
import { useFootprintRanking } from './useFootprintRanking';

export function useSizeMatches({
  printLengthMm: lengthMm,
  printWidthMm: widthMm,
  printUncertaintyMm: uncertaintyMm,
  gait,
  substrate,
}: Observation): ReturnType<typeof useFootprintRanking> {
  const query = useMemo(
    () => ({ lengthMm, widthMm, uncertaintyMm, gait, substrate }),
    [lengthMm, widthMm, uncertaintyMm, gait, substrate],
  );
  return useFootprintRanking(query, { maxResults: Infinity });
}
