/** The progress of a running backup or restore, or its result. */
import type { ReactElement } from 'react';
import type { BackupTask } from '../../hooks/useBackupTask';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Notice from '../common/Notice';
import ProgressBar from '../common/ProgressBar';

interface BackupStatusPanelProps {
  task: BackupTask;
}

const TITLES = {
  backup: {
    running: 'Backing up',
    succeeded: 'Backup made',
    failed: 'No backup was made',
  },
  restore: {
    running: 'Restoring',
    succeeded: 'Backup restored',
    failed: 'Nothing was restored',
  },
};

export default function BackupStatusPanel({
  task,
}: BackupStatusPanelProps): ReactElement | null {
  const titles = TITLES[task.kind];
  if (task.isRunning) {
    return (
      <Card>
        <AppText variant="strong">{`${titles.running}… ${Math.round(
          100 * task.progress,
        )}%`}</AppText>
        <ProgressBar label={titles.running} fraction={task.progress} />
        <Button
          label="Stop"
          variant="text"
          isDisabled={task.progress === 1}
          onPress={task.abortTask}
        />
      </Card>
    );
  }
  const message = task.errorMessage ?? task.resultMessage;
  if (message === null) {
    return null;
  }
  return (
    <Notice
      tone={task.errorMessage ? 'error' : 'success'}
      title={task.errorMessage ? titles.failed : titles.succeeded}
      message={message}
    >
      <Button label="OK" variant="text" onPress={task.clearResult} />
    </Notice>
  );
}
