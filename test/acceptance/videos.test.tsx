import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from '../support/renderApp';

function listPlayers() {
  return screen.queryAllByLabelText('Video player', {
    includeHiddenElements: true,
  });
}

describe('a species with a video', () => {
  const videoButtonName = /^Cheetah \| Amazing Animals/;
  let device;

  beforeEach(async () => {
    device = await renderApp('/species/acinonyx-jubatus');
  });

  it('mounts no player before a tap', async () => {
    await screen.findByRole('button', { name: videoButtonName });
    expect(listPlayers()).toEqual([]);
  });

  it('mounts the player of the tapped video', async () => {
    await pressButton(videoButtonName);
    expect(screen.getByLabelText('Video player')).toHaveProp(
      'videoId',
      'J20eXhZTHEo',
    );
  });

  it('unmounts the player when the user leaves the page', async () => {
    await pressButton(videoButtonName);
    await pressButton('Open full-screen map');
    await waitFor(() => expect(listPlayers()).toEqual([]));
  });

  it('offers the browser for a removed video', async () => {
    await pressButton(videoButtonName);
    fireEvent(screen.getByLabelText('Video player'), 'error');
    await pressButton('Open in browser');
    expect(device.linking.openUrl).toHaveBeenCalledWith(
      'https://www.youtube.com/watch?v=J20eXhZTHEo',
    );
  });
});

describe('a species without a video', () => {
  it('links to a YouTube search', async () => {
    const device = await renderApp('/species/orycteropus-afer');
    await pressControl('link', 'More on YouTube');
    expect(device.linking.openUrl).toHaveBeenCalledWith(
      'https://www.youtube.com/results?search_query=Aardvark%20Orycteropus%20afer',
    );
  });
});

describe('a park with several videos', () => {
  it('mounts one player at a time', async () => {
    await renderApp('/parks/us-yellowstone');
    const [firstButton, secondButton] = await screen.findAllByRole('button', {
      name: /YouTube$/,
    });
    fireEvent.press(firstButton);
    fireEvent.press(secondButton);
    expect(listPlayers()).toHaveLength(1);
  });
});
