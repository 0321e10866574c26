/** Defers a list's off-screen rows, so a keystroke or a transition renders only the visible ones. */
import { useEffect, useMemo, useState } from 'react';

const OFF_SCREEN_DELAY_MS = 400;

/** Returns the first `visibleCount` rows on mount and after `resetKey` changes, and later all of them. */
export function useDeferredRows<Row>(
  rows: readonly Row[],
  visibleCount: number,
  resetKey: string = '',
): readonly Row[] {
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(
      () => setExpandedKey(resetKey),
      OFF_SCREEN_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [resetKey]);
  const isExpanded = expandedKey === resetKey;
  return useMemo(
    () => (isExpanded ? rows : rows.slice(0, visibleCount)),
    [isExpanded, rows, visibleCount],
  );
}
