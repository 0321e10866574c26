import { exportEntries } from '../../../services/journalExportService';
import { launchDevice, launchSourceDevice } from './backupDevices';

it('keeps a backup restorable when a CSV export runs while it is written', async () => {
  const { entries, fileSystem, createArchive } = await launchSourceDevice();
  const sharing = { shareContent: async () => true };
  jest.spyOn(fileSystem, 'readBytes').mockImplementationOnce(async path => {
    await exportEntries({ fileSystem, sharing }, entries, 'csv', 'metric');
    return fileSystem.readFile(path);
  });
  const target = await launchDevice();
  const result = await target.restoreArchive(await createArchive());
  expect(result.addedCount).toBe(3);
});
