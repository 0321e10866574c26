/** A line that counts the entries missing from every backup, with a one-tap backup. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/units/formatNumber';
import { useBackupTask } from '../../hooks/useBackupTask';
import { useAppSelector } from '../../store/hooks';
import { selectNotBackedUpCount } from '../../store/journal/journalSelectors';
import { SPACING } from '../../theme/metrics';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';
import BackupStatusPanel from './BackupStatusPanel';

export default function BackupReminder(): ReactElement {
  const task = useBackupTask();
  const entryCount = useAppSelector(selectNotBackedUpCount);
  return (
    <>
      <BackupStatusPanel task={task} />
      {entryCount > 0 && !task.isRunning && (
        <View style={styles.row}>
          <Icon name="shield-alert-outline" size={18} color="secondaryText" />
          <AppText
            variant="detail"
            color="secondaryText"
            style={styles.message}
          >
            {`${formatCount(entryCount, 'note')} not backed up`}
          </AppText>
          <Button
            label="Back up"
            variant="text"
            isDisabled={!task.canStart}
            onPress={() => task.startTask('backup')}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flex: 1 },
});
