import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createTestEntry } from '../factories/journalEntry';
import { openStoredEntry } from '../support/journalActions';
import {
  createTestDevice,
  pressButton,
  renderRoute,
} from '../support/renderApp';

const TIGER = {
  speciesId: 'panthera-tigris',
  speciesName: 'Tiger',
  iucnStatus: 'EN',
  lat: 26.0173,
  lon: 76.5026,
} as const;

async function includeSensitiveCoordinates() {
  await fireEventAsync(
    await screen.findByLabelText(/^Include positions/),
    'valueChange',
    true,
  );
}

/** Presses `buttonName` and returns the shared text followed by the shared files' content. */
async function readSharedContent(
  device: ReturnType<typeof createTestDevice>,
  buttonName: string | RegExp,
) {
  const { shareContent } = device.sharing;
  shareContent.mockClear();
  await pressButton(buttonName);
  await waitFor(() => expect(shareContent).toHaveBeenCalled());
  const [{ text, filePaths }] = shareContent.mock.calls[0];
  return [
    text,
    ...filePaths.map(path => Buffer.from(device.fileSystem.readFile(path))),
  ].join('\n');
}

function renderBackupScreen() {
  const journalEntries = [
    createTestEntry(TIGER),
    createTestEntry({ lat: 51.5, lon: 0.5 }),
  ];
  return renderRoute('Backup', undefined, createTestDevice({ journalEntries }));
}

describe.each([
  {
    output: 'a shared entry',
    buttonName: /^Share note/,
    renderScreen: () => openStoredEntry(TIGER),
  },
  {
    output: 'a CSV export',
    buttonName: /^Spreadsheet/,
    renderScreen: renderBackupScreen,
  },
  {
    output: 'a GPX export',
    buttonName: /^Waypoints/,
    renderScreen: renderBackupScreen,
  },
])(
  'the coordinates of a threatened species in $output',
  ({ buttonName, renderScreen }) => {
    it('are omitted by default', async () => {
      const device = await renderScreen();
      expect(await readSharedContent(device, buttonName)).not.toMatch(
        /26\.0173|76\.5026/,
      );
    });

    it('are included on request', async () => {
      const device = await renderScreen();
      await includeSensitiveCoordinates();
      expect(await readSharedContent(device, buttonName)).toContain('26.0173');
    });

    it('are omitted again in the following export', async () => {
      const device = await renderScreen();
      await includeSensitiveCoordinates();
      await readSharedContent(device, buttonName);
      expect(await readSharedContent(device, buttonName)).not.toContain(
        '26.0173',
      );
    });
  },
);

it('shares the photos of an entry with its text', async () => {
  const device = await openStoredEntry();
  expect(await readSharedContent(device, 'Share note')).toContain(
    'Prints along the creek\nphoto content',
  );
});

it('states why a picked file cannot be restored', async () => {
  const device = await renderBackupScreen();
  device.fileSystem.writeFile('/picked/file.zip', 'Plain text');
  device.documentPicker.pickZipFile.mockResolvedValue('/picked/file.zip');
  await pressButton('Restore from a backup');
  expect(
    await screen.findByText(/^This file is not a Pugmark backup/),
  ).toBeOnTheScreen();
});
