import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createTestDevice,
  mockHttp,
  pressButton,
  renderApp,
} from '../support/renderApp';
import {
  createCandidate,
  scanWithCandidates,
  startGalleryScan,
} from '../support/scanActions';

const BERLIN = {
  source: 'town',
  name: 'Berlin',
  coordinates: { lat: 52.52, lon: 13.41 },
  parkId: null,
};

describe('scan confidence', () => {
  it('reports 0.46 and 0.44 as close', async () => {
    await scanWithCandidates([
      createCandidate('Canis lupus', 0.46),
      createCandidate('Canis familiaris', 0.44),
    ]);
    expect(await screen.findByText(/^Close call/)).toBeOnTheScreen();
  });

  it('labels 0.39 "Low confidence"', async () => {
    await scanWithCandidates([createCandidate('Canis lupus', 0.39)]);
    expect(await screen.findByText('Low confidence')).toBeOnTheScreen();
  });

  it('does not label 0.40', async () => {
    await scanWithCandidates([createCandidate('Canis lupus', 0.4)]);
    await screen.findByText('40%');
    expect(screen.queryByText('Low confidence')).toBeNull();
  });
});

describe('scan name matching', () => {
  it.each([
    ['Martes pennanti', /^Fisher,/],
    ['Canis lupus familiaris', /^(Domestic )?Dog,/],
  ])('resolves the synonym %s', async (scientificName, name) => {
    await scanWithCandidates([createCandidate(scientificName, 0.7)]);
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('labels an unknown name "Not in guide"', async () => {
    await scanWithCandidates([createCandidate('Aenocyon dirus', 0.7)]);
    expect(await screen.findByText('Not in guide')).toBeOnTheScreen();
  });

  it('does not link an unknown name', async () => {
    await scanWithCandidates([createCandidate('Aenocyon dirus', 0.7)]);
    await screen.findByText('70%');
    expect(screen.queryByRole('button', { name: /Aenocyon/ })).toBeNull();
  });
});

describe('scan advice', () => {
  it('marks a coyote as out of range in Europe', async () => {
    await scanWithCandidates(
      [createCandidate('Canis latrans', 0.8)],
      createTestDevice({ settings: { selectedLocation: BERLIN } }),
    );
    expect(
      await screen.findByText('Outside its known range'),
    ).toBeOnTheScreen();
  });

  it('explains how to tell a cat from a dog', async () => {
    await scanWithCandidates([createCandidate('Felidae', 0.9)]);
    expect(await screen.findByText('Dog or cat?')).toBeOnTheScreen();
  });

  it('gives photo advice when there is no candidate', async () => {
    await scanWithCandidates([]);
    expect(
      await screen.findByText(/shoot from straight above/),
    ).toBeOnTheScreen();
  });
});

describe('scan retry', () => {
  it('keeps the newer result when a timed-out response arrives late', async () => {
    const setTimeoutSpy = jest.spyOn(global, 'setTimeout');
    let sendLateResponse;
    mockHttp.onPost().replyOnce(
      ({ signal }) =>
        new Promise((resolve, reject) => {
          sendLateResponse = () =>
            resolve([200, [createCandidate('Canis lupus', 0.9)]]);
          signal.addEventListener('abort', reject);
        }),
    );
    mockHttp.onPost().reply(200, [createCandidate('Canis latrans', 0.8)]);
    await startGalleryScan();
    await waitFor(() => expect(mockHttp.history.post).toHaveLength(1));
    const [expireTimeout] = setTimeoutSpy.mock.calls.findLast(
      ([, delayMs]) => delayMs === 20000,
    );
    setTimeoutSpy.mockRestore();
    await act(async () => expireTimeout());
    await pressButton('Retry');
    await screen.findByText('80%');
    await act(async () => sendLateResponse());
    expect(screen.getByRole('button', { name: /%/ })).toHaveAccessibleName(
      'Coyote, 80%',
    );
  });
});

describe('20 scans, one saved, then a relaunch', () => {
  let fileSystem;

  beforeAll(async () => {
    const device = await scanWithCandidates([]);
    for (let scanCount = 2; scanCount <= 20; scanCount++) {
      await pressButton('Adjust the frame');
      await pressButton('Print');
    }
    await pressButton('Save the photo for later');
    await pressButton('Save');
    await screen.findByText(/^Saved/);
    screen.unmount();
    await renderApp('/identify', device);
    fileSystem = device.fileSystem;
  });

  it('leaves no temporary photo', async () => {
    await waitFor(() =>
      expect(fileSystem.listPaths(fileSystem.cacheDirectory)).toEqual([]),
    );
  });

  it('keeps the journal photo', () => {
    expect(fileSystem.listPaths(fileSystem.documentDirectory)).toEqual([
      expect.stringMatching(/\.jpg$/),
    ]);
  });
});
