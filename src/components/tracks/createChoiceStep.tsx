/** Builds a form step that is answered by choosing one image option. */
import ImageOptionGrid, { type ImageOption } from './ImageOptionGrid';
import type { FormStep } from './StepForm';

export interface ChoiceQuestion<Value>
  extends Pick<FormStep, 'title' | 'question' | 'hint'> {
  options: readonly ImageOption<Value>[];
  minTileWidth?: number;
}

/** `onChange` receives undefined when the user clears the answer. */
export function createChoiceStep<Value>(
  { title, question, hint, options, minTileWidth }: ChoiceQuestion<Value>,
  value: Value | undefined,
  onChange: (value: Value | undefined) => void,
): FormStep {
  return {
    title,
    question,
    hint,
    answerLabel: options.find(option => option.value === value)?.label,
    input: (
      <ImageOptionGrid
        label={question}
        options={options}
        value={value}
        onChange={onChange}
        minTileWidth={minTileWidth}
      />
    ),
    onClear: () => onChange(undefined),
  };
}
