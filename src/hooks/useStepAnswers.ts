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

export function useStepAnswers<Answers>(
  stepCount: number,
  initialAnswers: Partial<Answers>,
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
        setStepIndex(Math.min(stepIndex + 1, stepCount - 1));
      }
    },
    clearAnswers: () => {
      setAnswers({});
      setStepIndex(0);
    },
  };
}
