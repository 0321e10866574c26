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

export function useFootprintKey(
  initialObservation: Observation = { source: 'manual' },
): FootprintKey {
  const unitSystem = useSetting('unitSystem');
  const { answers, stepIndex, setStepIndex, setAnswer } =
    useStepAnswers<FootprintQuery>(STEP_COUNT, {
      uncertaintyMm: initialObservation.printUncertaintyMm,
      gait: initialObservation.gait,
      substrate: initialObservation.substrate,
    });
  const [sizeInputs, setSizeInputs] = useState<SizeInputs>(() => ({
    length: createSizeInput(initialObservation.printLengthMm, unitSystem),
    width: createSizeInput(initialObservation.printWidthMm, unitSystem),
  }));
  const lengthMm = getValidSizeMm(sizeInputs.length);
  const widthMm = getValidSizeMm(sizeInputs.width);
  const query = useMemo(
    () => ({ ...answers, lengthMm, widthMm }),
    [answers, lengthMm, widthMm],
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
      ...initialObservation,
      printLengthMm: lengthMm,
      printWidthMm: widthMm,
      gait,
      substrate,
    },
  };
}
