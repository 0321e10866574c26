/** Renders its children in a later, interruptible pass, so the top of a long page appears first. */
import { useDeferredValue, type ReactNode } from 'react';

interface DeferredContentProps {
  children: ReactNode;
}

export default function DeferredContent({
  children,
}: DeferredContentProps): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
