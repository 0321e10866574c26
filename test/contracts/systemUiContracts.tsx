/** Contracts of the pickers, dialogs, links and the share sheet. */
import { writeTextFile } from './contractHelpers';
import type { ContractTable } from './types';

const CONFIRMATION = {
  title: 'Delete?',
  message: 'This is final.',
  confirmLabel: 'Delete',
  cancelLabel: 'Keep',
  isDestructive: true,
};

export const SYSTEM_UI_CONTRACTS: ContractTable = {
  photoPicker: [
    {
      title: 'returns at most maxCount paths',
      expected: 2,
      async runCase({ photoPicker }, { setPickedFileCount }) {
        setPickedFileCount(3);
        return (await photoPicker.pickPhotos(2)).length;
      },
    },
    {
      title: 'returns no path on cancel',
      expected: [],
      runCase({ photoPicker }, { setPickedFileCount }) {
        setPickedFileCount(0);
        return photoPicker.pickPhotos(1);
      },
    },
  ],
  documentPicker: [
    {
      title: 'returns the path of a readable copy',
      expected: 'picked',
      async runCase({ documentPicker, fileSystem }, { setPickedFileCount }) {
        setPickedFileCount(1);
        return fileSystem.readText(await documentPicker.pickZipFile(), 0, 6);
      },
    },
    {
      title: 'returns null on cancel',
      expected: null,
      runCase({ documentPicker }, { setPickedFileCount }) {
        setPickedFileCount(0);
        return documentPicker.pickZipFile();
      },
    },
  ],
  dialog: ['Delete', 'Keep'].map(label => ({
    title: `resolves ${label === 'Delete'} when the user presses ${label}`,
    expected: label === 'Delete',
    async runCase({ dialog }, { pressButton }) {
      const confirmation = dialog.requestConfirmation(CONFIRMATION);
      await pressButton(label);
      return confirmation;
    },
  })),
  linking: [
    {
      title: 'passes a URL to the system',
      expected: ['tel:+15555550100'],
      async runCase({ linking }, { openedUrls }) {
        await linking.openUrl('tel:+15555550100');
        return openedUrls;
      },
    },
    {
      title: 'resolves false for an unknown scheme',
      expected: false,
      runCase: ({ linking }) => linking.canOpenUrl('unknown://map'),
    },
  ],
  sharing: [
    {
      title: 'shares a file from the cache directory under its name',
      expected: ['guide.pdf'],
      async runCase({ sharing, fileSystem }, { sharedFileNames }) {
        const path = `${fileSystem.cacheDirectory}/guide.pdf`;
        await fileSystem.copyFile(
          await writeTextFile(fileSystem, 'source.pdf', '%PDF-'),
          path,
        );
        await sharing.shareContent({
          title: 'Guide',
          filePaths: [path],
          mimeType: 'application/pdf',
        });
        return sharedFileNames;
      },
    },
  ],
  DateTimePicker: [
    {
      title: 'confirms the displayed date',
      expected: '2026-04-10T12:30:00.000Z',
      async runCase({ DateTimePicker }, { renderView, pressButton }) {
        let confirmedDate;
        await renderView(
          <DateTimePicker
            mode="date"
            value={new Date('2026-04-10T12:30:00Z')}
            onConfirm={date => (confirmedDate = date)}
            onCancel={() => undefined}
          />,
        );
        await pressButton('Done');
        return confirmedDate.toISOString();
      },
    },
  ],
};
