import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createRecordingRecord,
  createRecordingsResponse,
} from '../factories/xenoCanto';
import {
  createTestDevice,
  mockHttp,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { findSection } from '../support/sectionQueries';

const SEARCH_URL = 'https://xeno-canto.test/api/3/recordings';
const SPECIES_PATH = '/species/lemur-catta';
const RECORDS = [
  createRecordingRecord({ id: '101', rec: 'First Recordist' }),
  createRecordingRecord({ id: '102', type: 'song' }),
];

function listSearchRequests() {
  return mockHttp.history.filter(request => request.url === SEARCH_URL);
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

describe('the sound search', () => {
  it('sends one tagged query with the key', async () => {
    mockHttp.onGet(SEARCH_URL).reply(200, createRecordingsResponse(RECORDS));
    await renderApp(SPECIES_PATH);
    await findButton(/^Play Call/);
    expect(listSearchRequests().map(request => request.params)).toEqual([
      { query: 'sp:"Lemur catta" len:3-90', key: 'test-key', per_page: 50 },
    ]);
  });

  it.each([
    ['an empty result', 'No recordings', 200, createRecordingsResponse([])],
    [
      'a rejected key',
      'Sounds are unavailable',
      401,
      { error: 'client_error' },
    ],
    ['a rate limit', 'Needs connection', 429, 'Too Many Requests'],
    ['an HTML page', 'Needs connection', 200, '<html>'],
  ])(
    'reports %s as "%s"',
    async (_responseName, expectedText, statusCode, body) => {
      mockHttp.onGet(SEARCH_URL).reply(statusCode, body);
      await renderApp(SPECIES_PATH);
      const section = await findSection('Sounds');
      expect(await section.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('lists recordings on Retry after a network error', async () => {
    mockHttp.onGet(SEARCH_URL).networkErrorOnce();
    mockHttp.onGet(SEARCH_URL).reply(200, createRecordingsResponse(RECORDS));
    await renderApp(SPECIES_PATH);
    await pressButton('Retry sounds');
    expect(await findButton(/^Play Call/)).toBeOnTheScreen();
  });

  it('sends nothing in a build without a key', async () => {
    await renderApp(SPECIES_PATH, createTestDevice(), {
      xenoCantoApiKey: null,
    });
    await screen.findByText(/has no key/);
    expect(listSearchRequests()).toEqual([]);
  });

  it('sends nothing for an animal that the library does not cover', async () => {
    await renderApp('/species/heloderma-suspectum');
    await screen.findByText('No recordings');
    expect(listSearchRequests()).toEqual([]);
  });
});

describe('a list of recordings', () => {
  let device;

  beforeEach(async () => {
    mockHttp.onGet(SEARCH_URL).reply(200, createRecordingsResponse(RECORDS));
    device = await renderApp(SPECIES_PATH);
    device.fileSystem.handleDownload = async () => ({
      statusCode: 200,
      body: 'ID3 audio',
    });
  });

  function getLatestPlayer() {
    return device.audio.loadPlayer.mock.results.at(-1).value;
  }

  async function playRecording(title) {
    await pressButton(new RegExp(`^Play ${title}`));
    await findButton(new RegExp(`^Pause ${title}`));
    return getLatestPlayer();
  }

  it('credits the recordist', async () => {
    expect(
      await screen.findByText('First Recordist · Norway'),
    ).toBeOnTheScreen();
  });

  it('names the license of each recording', async () => {
    expect(
      await screen.findAllByRole('link', { name: 'CC BY-NC-SA 4.0' }),
    ).toHaveLength(2);
  });

  it('links the catalog number to its page', async () => {
    await pressControl('link', 'XC101');
    expect(device.linking.openUrl).toHaveBeenCalledWith(
      'https://xeno-canto.test/101',
    );
  });

  it('asks users not to play calls to wild animals', async () => {
    expect(
      await screen.findByText(/don’t play calls to wild animals/),
    ).toBeOnTheScreen();
  });

  it('downloads no audio before a tap', async () => {
    await findButton(/^Play Call/);
    expect(device.fileSystem.downloadRequests).toEqual([]);
  });

  it('pauses', async () => {
    const player = await playRecording('Call');
    await pressButton(/^Pause Call/);
    expect(player.pause).toHaveBeenCalledTimes(1);
  });

  it('resumes the paused player', async () => {
    const player = await playRecording('Call');
    await pressButton(/^Pause Call/);
    await playRecording('Call');
    expect(player.play).toHaveBeenCalledTimes(2);
  });

  it('offers Play again when the clip ends', async () => {
    const player = await playRecording('Call');
    const [handleEnd] = player.play.mock.lastCall;
    act(handleEnd);
    expect(await findButton(/^Play Call/)).toBeOnTheScreen();
  });

  it('stops one recording when another starts', async () => {
    const firstPlayer = await playRecording('Call');
    await playRecording('Song');
    expect(firstPlayer.release).toHaveBeenCalledTimes(1);
  });

  it('stops when the user leaves the page', async () => {
    const player = await playRecording('Call');
    await pressButton('Open full-screen map');
    await waitFor(() => expect(player.release).toHaveBeenCalledTimes(1));
  });

  it('releases a player that finishes loading after Cancel', async () => {
    const player = { release: jest.fn() };
    let finishLoading;
    device.audio.loadPlayer.mockReturnValue(
      new Promise(resolve => {
        finishLoading = resolve;
      }),
    );
    await pressButton(/^Play Call/);
    await waitFor(() => expect(device.audio.loadPlayer).toHaveBeenCalled());
    await pressButton(/^Cancel Call/);
    await act(async () => finishLoading(player));
    expect(player.release).toHaveBeenCalledTimes(1);
  });

  it('never loads an HTML page as a clip', async () => {
    device.fileSystem.handleDownload = async () => ({
      statusCode: 200,
      body: '<html>',
    });
    await pressButton(/^Play Call/);
    await findButton(/^Retry Call/);
    expect(device.audio.loadPlayer).not.toHaveBeenCalled();
  });

  it('deletes a clip that cannot be decoded', async () => {
    device.audio.loadPlayer.mockRejectedValue(new Error('Unsupported codec'));
    await pressButton(/^Play Call/);
    await findButton(/^Retry Call/);
    expect(device.fileSystem.listPaths()).toEqual([]);
  });
});
