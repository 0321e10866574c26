/** The buttons that back the journal up and restore it, with their status. */
import type { ReactElement } from 'react';
import { formatCount } from '../../domain/units/formatNumber';
import { useBackupTask } from '../../hooks/useBackupTask';
import { useJournalEntries } from '../../hooks/useJournalEntries';
import { useAppSelector } from '../../store/hooks';
import { selectNotBackedUpCount } from '../../store/journal/journalSelectors';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Section from '../common/Section';
import BackupStatusPanel from './BackupStatusPanel';

function describeBackupState(
  entryCount: number,
  notBackedUpCount: number,
): string {
  if (entryCount === 0) {
    return 'No notes to back up yet';
  }
  return notBackedUpCount === 0
    ? 'Every note is in a backup'
    : `${formatCount(notBackedUpCount, 'note')} not backed up`;
}

export default function BackupSection(): ReactElement {
  const task = useBackupTask();
  const entryCount = useJournalEntries().length;
  const notBackedUpCount = useAppSelector(selectNotBackedUpCount);
  return (
    <>
      <Section title="Back up">
        <Card>
          <AppText variant="cardTitle">
            {describeBackupState(entryCount, notBackedUpCount)}
          </AppText>
          <AppText color="secondaryText">
            Your notes live only on this phone. A backup is one ZIP file of your
            notes, photos and favorite parks. It holds every position, so keep
            it private.
          </AppText>
          <Button
            label="Back up now"
            icon="tray-arrow-up"
            isDisabled={!task.canStart}
            onPress={() => task.startTask('backup')}
          />
        </Card>
        {task.kind === 'backup' && <BackupStatusPanel task={task} />}
      </Section>
      <Section title="Restore">
        <Card>
          <AppText color="secondaryText">
            Adds a backup’s notes to this phone. Where a note is in both, the
            newer edit stays, so it is safe to repeat.
          </AppText>
          <Button
            label="Restore from a backup"
            variant="secondary"
            icon="backup-restore"
            isDisabled={!task.canStart}
            onPress={() => task.startTask('restore')}
          />
        </Card>
        {task.kind === 'restore' && <BackupStatusPanel task={task} />}
      </Section>
    </>
  );
}
