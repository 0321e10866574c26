/** The answers and the current step of a step form. */
import { useState } from 'react';

export interface StepAnswers<Answers> {
  answers: Answers;
  stepIndex: number;
  setStepIndex: (stepIndex: number) => void;
  /** A value advances to the next step; undefined clears the answer and keeps `stepIndex`. */
  setAnswer: <Field extends keyof Answers>(
    field: Field,
    value: Answers[Field],
  ) => void;
  clearAnswers: () => void;
}

/** An answer never advances to `skippedStepIndex`, but to the step after it. */
export function useStepAnswers<Answers>(
  stepCount: number,
  initialAnswers: Partial<Answers>,
  skippedStepIndex?: number,
): StepAnswers<Partial<Answers>> {
  const [answers, setAnswers] = useState(initialAnswers);
  const [stepIndex, setStepIndex] = useState(0);
  return {
    answers,
    stepIndex,
    setStepIndex,
    setAnswer: (field, value) => {
      setAnswers({ ...answers, [field]: value });
      if (value !== undefined) {
        const increment = stepIndex + 1 === skippedStepIndex ? 2 : 1;
        setStepIndex(Math.min(stepIndex + increment, stepCount - 1));
      }
    },
    clearAnswers: () => {
      setAnswers({});
      setStepIndex(0);
    },
  };
}
