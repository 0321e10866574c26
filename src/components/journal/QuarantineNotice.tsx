/** Reports how many journal entries are stored but unreadable. */
import type { ReactElement } from 'react';
import { formatCount } from '../../domain/units/formatNumber';
import { useAppSelector } from '../../store/hooks';
import { listQuarantinedIds } from '../../store/storageStatusSlice';
import Notice from '../common/Notice';

export default function QuarantineNotice(): ReactElement | null {
  const quarantinedCount = useAppSelector(
    state => listQuarantinedIds(state, 'journal').length,
  );
  if (quarantinedCount === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={`${formatCount(quarantinedCount, 'note')} couldn’t be read`}
      message="The stored text and photos are kept aside on this phone, and go into every backup."
    />
  );
}
