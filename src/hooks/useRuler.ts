/** The state of one measurement: the remembered reference, the marks and their readings. */
import { useMemo, useReducer, useState, type Dispatch } from 'react';
import {
  EMPTY_MARK_HISTORY,
  reduceMarkHistory,
  type MarkAction,
} from '../domain/ruler/markHistory';
import { findNextStep, type MarkStep } from '../domain/ruler/markSequence';
import { measureFootprint } from '../domain/ruler/measureFootprint';
import { resolveReference } from '../domain/ruler/references';
import type { Size } from '../types/device';
import type { Mark, Measurement, RulerReference } from '../types/ruler';
import { useSettings } from './useSettings';

export interface Ruler {
  reference: RulerReference;
  marks: readonly Mark[];
  selectedIndex: number;
  /** The mark that the next tap sets; undefined when all are set or an error needs fixing first. */
  nextStep: MarkStep | undefined;
  measurement: Measurement;
  canUndo: boolean;
  dispatch: Dispatch<MarkAction>;
  changeReference: (reference: RulerReference) => void;
}

export function useRuler(
  photoSize: Size,
  tiltDegrees: number | undefined,
): Ruler {
  const { settings, updateSettings } = useSettings();
  // Local state, so that a ruler open in another tab cannot change what these marks mean.
  const [reference, setReference] = useState(() =>
    resolveReference(settings.rulerReferenceId, settings.rulerCustomLengthMm),
  );
  const [{ marks, selectedIndex, undoStack }, dispatch] = useReducer(
    reduceMarkHistory,
    EMPTY_MARK_HISTORY,
  );
  const measurement = useMemo(
    () => measureFootprint(marks, { reference, photoSize, tiltDegrees }),
    [marks, reference, photoSize, tiltDegrees],
  );

  function changeReference(newReference: RulerReference): void {
    if (newReference.kind !== reference.kind) {
      dispatch({ type: 'clearReference' });
    }
    setReference(newReference);
    updateSettings({
      rulerReferenceId: newReference.id,
      rulerCustomLengthMm:
        newReference.kind === 'custom'
          ? newReference.lengthMm
          : settings.rulerCustomLengthMm,
    });
  }

  return {
    reference,
    marks,
    selectedIndex,
    nextStep: measurement.errorCode
      ? undefined
      : findNextStep(marks, reference.kind),
    measurement,
    canUndo: undoStack.length > 0,
    dispatch,
    changeReference,
  };
}
