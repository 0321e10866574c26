/** The "Needs connection" placeholder of online-only content. */
import type { ReactElement, ReactNode } from 'react';
import Notice from '../common/Notice';

interface ConnectionNoticeProps {
  message: string;
  children?: ReactNode;
}

export default function ConnectionNotice({
  message,
  children,
}: ConnectionNoticeProps): ReactElement {
  return (
    <Notice icon="cloud-off-outline" title="Needs connection" message={message}>
      {children}
    </Notice>
  );
}
