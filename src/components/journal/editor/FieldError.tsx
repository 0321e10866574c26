/** The validation message of a field that is not a text input. */
import type { ReactElement } from 'react';
import AppText from '../../common/AppText';

interface FieldErrorProps {
  message: string | undefined;
}

export default function FieldError({
  message,
}: FieldErrorProps): ReactElement | null {
  return message ? (
    <AppText role="alert" variant="detail" color="error">
      {message}
    </AppText>
  ) : null;
}
