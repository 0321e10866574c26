/** The date and time picker, as an HTML input in a dialog. */
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { DateTimePickerProps } from '../../../src/types/deviceViews';

const MS_PER_MINUTE = 60000;

function splitLocalDateTime(value: Date): Record<'date' | 'time', string> {
  const localText = new Date(
    value.getTime() - value.getTimezoneOffset() * MS_PER_MINUTE,
  ).toISOString();
  return { date: localText.slice(0, 10), time: localText.slice(11, 16) };
}

export default function BrowserDateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [parts, setParts] = useState(() => splitLocalDateTime(value));
  useEffect(() => dialogRef.current?.showModal(), []);
  return (
    <dialog ref={dialogRef} aria-label={`Choose a ${mode}`} onCancel={onCancel}>
      <form action={() => onConfirm(new Date(`${parts.date}T${parts.time}`))}>
        <input
          required
          aria-label={`New ${mode}`}
          type={mode}
          value={parts[mode]}
          onChange={event => setParts({ ...parts, [mode]: event.target.value })}
        />
        <div>
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button type="submit">Done</button>
        </div>
      </form>
    </dialog>
  );
}
