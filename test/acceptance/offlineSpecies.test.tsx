import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { mockHttp, pressButton, renderApp } from '../support/renderApp';
import { findSection } from '../support/sectionQueries';

describe('acceptance check 1: fresh install in airplane mode', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp('/animals', createFakeDevice({ isOnline: false }));
    await pressButton('Start exploring');
  });

  it('lists the animals', async () => {
    expect(
      await screen.findByRole('button', { name: /^Aardvark/ }),
    ).toBeOnTheScreen();
  });

  describe('on a species page', () => {
    beforeEach(async () => {
      await pressButton(/^Aardvark/);
      await screen.findByRole('img', { name: 'Range map: Aardvark' });
    });

    it('shows the description', async () => {
      expect(
        (await findSection('About')).getByText(/termites/),
      ).toBeOnTheScreen();
    });

    it('shows the size', () => {
      expect(screen.getByText(/^\d+–\d+\scm$/)).toBeOnTheScreen();
    });

    it('shows the weight', () => {
      expect(screen.getByText(/^\d+–\d+\skg$/)).toBeOnTheScreen();
    });

    it.each(['Sounds', 'Videos', 'Range'])(
      'shows "Needs connection" under %s',
      async title => {
        expect(
          (await findSection(title)).getByText('Needs connection'),
        ).toBeOnTheScreen();
      },
    );

    it('sends no request', () => {
      expect([
        ...mockHttp.history,
        ...device.fileSystem.downloadRequests,
      ]).toEqual([]);
    });
  });
});
