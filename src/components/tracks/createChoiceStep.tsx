/** Builds a form step that is answered by choosing one picture option. */
import PictureOptions, { type PictureOption } from './PictureOptions';
import type { FormStep } from './StepForm';

export interface ChoiceQuestion<Value>
  extends Pick<FormStep, 'title' | 'question' | 'hint'> {
  options: readonly PictureOption<Value>[];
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
      <PictureOptions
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
