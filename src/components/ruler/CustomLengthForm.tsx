/** A field for the length of any object in the photo, such as part of a real ruler. */
import { useState, type ReactElement } from 'react';
import { formatExactLength } from '../../domain/ruler/readings';
import { MAX_CUSTOM_LENGTH_MM } from '../../domain/ruler/references';
import { parseLength } from '../../domain/units/parseLength';
import { useSetting } from '../../hooks/useSettings';
import Button from '../common/Button';
import TextField from '../common/TextField';

interface CustomLengthFormProps {
  onSubmit: (lengthMm: number) => void;
}

export default function CustomLengthForm({
  onSubmit,
}: CustomLengthFormProps): ReactElement {
  const unitSystem = useSetting('unitSystem');
  const storedLengthMm = useSetting('rulerCustomLengthMm');
  const [text, setText] = useState(
    storedLengthMm === null
      ? ''
      : formatExactLength(storedLengthMm, unitSystem),
  );
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleSubmit(): void {
    const parsedLength = parseLength(text, unitSystem, MAX_CUSTOM_LENGTH_MM);
    if (parsedLength.status === 'valid') {
      onSubmit(parsedLength.lengthMm);
      return;
    }
    setErrorMessage(
      parsedLength.status === 'invalid'
        ? parsedLength.message
        : 'Enter the length that you will mark.',
    );
  }

  return (
    <>
      <TextField
        label="Known length"
        hint="Such as a stretch of a real ruler: 10 cm or 4 in."
        value={text}
        errorMessage={errorMessage}
        placeholder={unitSystem === 'metric' ? 'mm' : 'in'}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        autoCorrect={false}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <Button
        label="Use this length"
        variant="secondary"
        onPress={handleSubmit}
      />
    </>
  );
}
