/** Tests the park page's species, actions and contacts. */
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from '../support/renderApp';

describe('the park page', () => {
  it.each(['Known for', 'Recorded here', 'Likely here'])(
    'has a "%s" section when there is such evidence',
    async name => {
      await renderApp('/parks/us-yellowstone');
      expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
    },
  );

  it('opens a species from its chip', async () => {
    await renderApp('/parks/za-kruger');
    await pressButton('Lion');
    expect(await screen.findByText('Panthera leo')).toBeOnTheScreen();
  });

  it('searches every species under Show all', async () => {
    await renderApp('/parks/us-yellowstone');
    await pressButton(/^Show all, \d+ animals/);
    fireEvent.changeText(
      await screen.findByLabelText('Search this park’s animals'),
      'mountain bluebird',
    );
    expect(
      await screen.findByRole('button', {
        name: /^Mountain Bluebird.*Recorded here$/,
      }),
    ).toBeOnTheScreen();
  });

  it('opens the footprints of the park’s animals', async () => {
    await renderApp('/parks/es-donana');
    await pressButton(/^Tracks to look for/);
    await screen.findByRole('button', { name: /^Iberian Lynx/ });
    expect(
      screen.queryByRole('button', { name: /^Aardvark|^Directions/ }),
    ).toBeNull();
  });

  it('selects the park as the location with "I’m here"', async () => {
    await renderApp('/parks/za-kruger');
    await pressButton('I’m here');
    await pressButton(/^This is your place/);
    expect(
      await screen.findByText('Forget “Kruger National Park”'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Website', /^https:\/\/www\.nps\.gov\/yell/],
    ['Phone', /^tel:\+1\d{10}$/],
    ['E-mail', /^mailto:\w+@nps\.gov$/],
    ['Wikipedia', /^https:\/\/en\.wikipedia\.org\/wiki\/Yellowstone/],
  ])('opens the %s row in another app', async (title, expectedUrl) => {
    const device = await renderApp('/parks/us-yellowstone');
    await pressControl('link', new RegExp(`^${title}`));
    expect(device.linking.openUrl).toHaveBeenCalledWith(
      expect.stringMatching(expectedUrl),
    );
  });

  it('has no row for a missing contact', async () => {
    await renderApp('/parks/pl-wigry');
    await screen.findByRole('link', { name: /^Wikipedia/ });
    expect(
      screen.queryByRole('link', { name: /^(Website|Phone|E-mail)/ }),
    ).toBeNull();
  });

  it('states that an Antarctic area needs a permit', async () => {
    await renderApp('/parks/aq-moe-island');
    expect(await screen.findByText('Entry needs a permit')).toBeOnTheScreen();
  });

  it('reports an unknown park id', async () => {
    await renderApp('/parks/unknown-park');
    expect(await screen.findByText('Not in guide')).toBeOnTheScreen();
  });
});

describe('a park’s position', () => {
  it('is called approximate on the page when it is model-written', async () => {
    await renderApp('/parks/ke-samburu');
    expect(
      await screen.findByText(/position is approximate/),
    ).toBeOnTheScreen();
  });

  it('is called approximate under Directions when it is model-written', async () => {
    await renderApp('/parks/ke-samburu');
    await pressButton('Directions');
    expect(
      await screen.findByText(
        /^The destination .* is approximate.*not an entrance/,
      ),
    ).toBeOnTheScreen();
  });

  it('is called a center under Directions when it has a source', async () => {
    await renderApp('/parks/za-kruger');
    await pressButton('Directions');
    expect(
      await screen.findByText(
        /is near the middle of the park, not an entrance/,
      ),
    ).toBeOnTheScreen();
  });
});

describe('the species page', () => {
  it('opens a park from "Where to see it"', async () => {
    await renderApp('/species/lynx-pardinus');
    await pressButton('Doñana National Park, Known for it · Spain');
    expect(
      await screen.findByText(/^At the mouth of the Guadalquivir/),
    ).toBeOnTheScreen();
  });
});
