import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createTestDevice,
  pressButton,
  renderApp,
  renderRoute,
} from '../support/renderApp';

const MEDIA_KEY = 'status/vulpes-vulpes.0a0a.pdf';
const UPDATED_MEDIA_KEY = 'status/vulpes-vulpes.1b1b.pdf';
const PDF_RESPONSE = { statusCode: 200, body: '%PDF-1.5\n%%EOF\n' };

let device;

beforeEach(() => {
  device = createTestDevice();
  setResponse(PDF_RESPONSE);
});

function setResponse(response) {
  device.fileSystem.handleDownload = async () => response;
}

function renderViewer(mediaKey = MEDIA_KEY, configOverrides = {}) {
  return renderRoute(
    'PdfViewer',
    { title: 'Red Fox', mediaKey },
    device,
    configOverrides,
  );
}

function findDocument() {
  return screen.findByLabelText('PDF document');
}

async function savePdfAndUnmountApp() {
  await renderViewer();
  await findDocument();
  screen.unmount();
}

describe('the PDF viewer', () => {
  it('downloads the status PDF of a species from media storage', async () => {
    await renderApp('/species/vulpes-vulpes', device);
    await pressButton('Status PDF');
    await findDocument();
    expect(device.fileSystem.downloadRequests[0].url).toMatch(
      /^https:\/\/media\.test\/status\/vulpes-vulpes\.[0-9a-f]+\.pdf$/,
    );
  });

  it('shows the progress of the download', async () => {
    device.fileSystem.pauseOperation('downloadFile');
    await renderViewer();
    const progressBar = await screen.findByRole('progressbar', {
      name: 'Download progress',
    });
    act(() => device.fileSystem.downloadRequests[0].onProgress(30, 120));
    expect(progressBar).toHaveAccessibilityValue({ now: 25 });
  });

  it('aborts the download when it is closed', async () => {
    device.fileSystem.pauseOperation('downloadFile');
    await renderViewer();
    await screen.findByText('Downloading');
    screen.unmount();
    expect(device.fileSystem.downloadRequests[0].signal.aborted).toBe(true);
  });

  it('opens the saved copy offline after a restart', async () => {
    await savePdfAndUnmountApp();
    device.network.emitValue(false);
    await renderViewer();
    expect(await findDocument()).toBeOnTheScreen();
  });

  it('downloads an unsaved PDF when the connection returns', async () => {
    device.network.emitValue(false);
    await renderViewer();
    await screen.findByText('Needs connection');
    await act(async () => device.network.emitValue(true));
    expect(await findDocument()).toBeOnTheScreen();
  });

  it.each([
    ['a 404', { statusCode: 404, body: 'Not found' }],
    [
      'a captive portal page',
      { statusCode: 200, body: '<html>Sign in</html>' },
    ],
    ['a truncated PDF', { statusCode: 200, body: '%PDF-1.5\n1 0 obj' }],
  ])('saves nothing after %s', async (_responseName, response) => {
    setResponse(response);
    await renderViewer();
    await screen.findByText('The PDF didn’t download');
    expect(device.fileSystem.listPaths()).toEqual([]);
  });

  it('opens the PDF on Retry after a failure', async () => {
    device.fileSystem.injectFailure('downloadFile', { failureCount: 1 });
    await renderViewer();
    await pressButton('Retry');
    expect(await findDocument()).toBeOnTheScreen();
  });

  it('reports a full disk', async () => {
    device.fileSystem.capacityBytes = 4;
    await renderViewer();
    expect(await screen.findByText(/^Free some space/)).toBeOnTheScreen();
  });

  it('reports a build without a media URL', async () => {
    await renderViewer(MEDIA_KEY, { mediaUrl: null });
    expect(await screen.findByText('PDFs are unavailable')).toBeOnTheScreen();
  });

  it('deletes a copy that cannot be rendered', async () => {
    await renderViewer();
    fireEvent(await findDocument(), 'error');
    await screen.findByText('The PDF was damaged');
    expect(device.fileSystem.listPaths()).toEqual([]);
  });

  it('shares a copy that is named after the title', async () => {
    await renderViewer();
    await pressButton('Share or print');
    await waitFor(() =>
      expect(device.sharing.shareContent).toHaveBeenCalledWith({
        title: 'Red Fox',
        mimeType: 'application/pdf',
        filePaths: [expect.stringMatching(/pugmark-red-fox.*\.pdf$/)],
      }),
    );
  });
});

describe('after a catalog update changes a saved PDF', () => {
  beforeEach(savePdfAndUnmountApp);

  it('opens the earlier version offline', async () => {
    device.network.emitValue(false);
    await renderViewer(UPDATED_MEDIA_KEY);
    expect(await screen.findByText(/^Earlier edition/)).toBeOnTheScreen();
  });

  it('replaces the earlier version online', async () => {
    await renderViewer(UPDATED_MEDIA_KEY);
    await findDocument();
    expect(device.fileSystem.listPaths()).toEqual([
      expect.stringContaining('1b1b'),
    ]);
  });
});
