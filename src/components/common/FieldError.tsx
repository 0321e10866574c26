/** The error message below a form field. */
import type { ReactElement } from 'react';
import AppText from './AppText';

interface FieldErrorProps {
  message: string | undefined;
}

export default function FieldError({
  message,
}: FieldErrorProps): ReactElement | null {
  return message ? (
    <AppText role="alert" aria-live="polite" variant="detail" color="error">
      {message}
    </AppText>
  ) : null;
}
