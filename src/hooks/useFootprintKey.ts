/** The state of the footprint key, prefilled from an observation and merged back into it. */
import { useMemo, useState } from 'react';
import {
  createSizeInput,
  getValidSizeMm,
  parseSizeInput,
  type DimensionName,
  type SizeInputs,
} from '../domain/tracks/sizeInputs';
import type { FootprintQuery } from '../types/footprint';
import type { Observation } from '../types/observation';
import type { UnitSystem } from '../types/settings';
import { useSetting } from './useSettings';
import { useStepAnswers, type StepAnswers } from './useStepAnswers';

export interface FootprintKey
  extends Pick<
    StepAnswers<FootprintQuery>,
    'stepIndex' | 'setStepIndex' | 'setAnswer'
  > {
  query: FootprintQuery;
  /** False until `query` has a field that affects the ranking; `substrate` alone does not. */
  isRankable: boolean;
  sizeInputs: SizeInputs;
  setSizeText: (dimensionName: DimensionName, text: string) => void;
  /** The incoming observation with the current answers, for the next screen. */
  observation: Observation;
}

const STEP_COUNT = 7;
const SIZE_STEP_INDEX = 3;
const EMPTY_OBSERVATION: Observation = { source: 'manual' };

function createSizeInputs(
  observation: Observation,
  unitSystem: UnitSystem,
): SizeInputs {
  return {
    length: createSizeInput(observation.printLengthMm, unitSystem),
    width: createSizeInput(observation.printWidthMm, unitSystem),
  };
}

export function useFootprintKey(
  observation: Observation = EMPTY_OBSERVATION,
): FootprintKey {
  const unitSystem = useSetting('unitSystem');
  const { answers, stepIndex, setStepIndex, setAnswer } =
    useStepAnswers<FootprintQuery>(
      STEP_COUNT,
      { gait: observation.gait, substrate: observation.substrate },
      observation.printLengthMm === undefined ? undefined : SIZE_STEP_INDEX,
    );
  const [sizeInputs, setSizeInputs] = useState(() =>
    createSizeInputs(observation, unitSystem),
  );

  // The ruler returns its size in a new observation.
  const [previousObservation, setPreviousObservation] = useState(observation);
  if (observation !== previousObservation) {
    setPreviousObservation(observation);
    setSizeInputs(createSizeInputs(observation, unitSystem));
  }

  const uncertaintyMm = observation.printUncertaintyMm;
  const lengthMm = getValidSizeMm(sizeInputs.length);
  const widthMm = getValidSizeMm(sizeInputs.width);
  const query = useMemo(
    () => ({ ...answers, lengthMm, widthMm, uncertaintyMm }),
    [answers, lengthMm, widthMm, uncertaintyMm],
  );
  const { shape, toeCount, hasClaws, gait, substrate } = answers;

  function setSizeText(dimensionName: DimensionName, text: string): void {
    setSizeInputs(inputs => ({
      ...inputs,
      [dimensionName]: parseSizeInput(text, unitSystem),
    }));
  }

  return {
    query,
    isRankable: [shape, toeCount, hasClaws, lengthMm, widthMm, gait].some(
      answer => answer !== undefined,
    ),
    stepIndex,
    setStepIndex,
    setAnswer,
    sizeInputs,
    setSizeText,
    observation: {
      ...observation,
      printLengthMm: lengthMm,
      printWidthMm: widthMm,
      gait,
      substrate,
    },
  };
}
