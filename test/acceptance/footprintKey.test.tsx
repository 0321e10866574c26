/** Acceptance tests of the footprint key and Compare, offline. */
import { fireEvent, screen } from '@testing-library/react-native';
import {
  createTestDevice,
  pressButton,
  pressControl,
  renderRoute,
} from '../support/renderApp';

const BOZEMAN = {
  source: 'town',
  name: 'Bozeman',
  coordinates: { lat: 45.68, lon: -111.04 },
  parkId: null,
};

function openRoute(name, params) {
  return renderRoute(
    name,
    params,
    createTestDevice({
      isOnline: false,
      settings: { selectedLocation: BOZEMAN },
    }),
  );
}

async function enterCoyoteAnswers() {
  await openRoute('FootprintKey', {});
  await pressControl('radio', 'Oval paw');
  await pressControl('radio', '4 toes');
  await pressControl('radio', 'Claw marks');
  fireEvent.changeText(screen.getByLabelText('Length'), '6,5 cm');
  fireEvent.changeText(screen.getByLabelText('Width'), '50');
}

function findMatchCards() {
  return screen.findAllByRole('button', { name: /Fits: / });
}

async function findComparedNames() {
  const buttons = await screen.findAllByRole('button', {
    name: /^Save to journal as /,
  });
  return buttons.map(button =>
    button.props.accessibilityLabel.replace('Save to journal as ', ''),
  );
}

describe('footprint key to journal, through Compare and the species page', () => {
  async function openEditorThroughSpeciesPage() {
    await enterCoyoteAnswers();
    await pressButton('Next');
    await pressControl('radio', /^Trot/);
    await pressButton('Compare');
    await pressButton('Coyote, Open its page');
    await screen.findByRole('heading', { name: 'About' });
    await pressButton('Save to journal');
  }

  it('carries the typed size into the editor', async () => {
    await openEditorThroughSpeciesPage();
    expect(
      await screen.findByLabelText('Print length (mm)'),
    ).toHaveDisplayValue('65');
  });

  it('carries the gait into the editor', async () => {
    await openEditorThroughSpeciesPage();
    await screen.findByLabelText('Note');
    expect(screen.getByLabelText('Trot')).toBeChecked();
  });

  it('saves an entry for the chosen species', async () => {
    await openEditorThroughSpeciesPage();
    await pressButton('Save');
    expect(
      await screen.findByRole('button', { name: /^Coyote, \d/ }),
    ).toBeOnTheScreen();
  });
});

describe('footprint key', () => {
  it('ranks the species that fits first', async () => {
    await enterCoyoteAnswers();
    expect((await findMatchCards())[0]).toHaveAccessibleName(
      /^Coyote.*Fits: shape, toes, claws, length, width, place$/,
    );
  });

  it('ranks again as a size is typed', async () => {
    await enterCoyoteAnswers();
    fireEvent.changeText(screen.getByLabelText('Length'), '2 1/4 in');
    fireEvent.changeText(screen.getByLabelText('Width'), '1 1/2 in');
    expect((await findMatchCards())[0]).toHaveAccessibleName(/^Red Fox/);
  });

  it('states the recorded value of a mismatched trait', async () => {
    await enterCoyoteAnswers();
    expect(
      await screen.findByRole('button', { name: /^Grey Wolf/ }),
    ).toHaveAccessibleName(/Doesn’t fit: length \(approx\. 80–110\smm\)/);
  });

  it('appends matches on request', async () => {
    await enterCoyoteAnswers();
    await pressButton('Show more matches');
    expect(await findMatchCards()).toHaveLength(10);
  });

  it('shows an error for a size that cannot be parsed', async () => {
    await enterCoyoteAnswers();
    fireEvent.changeText(screen.getByLabelText('Length'), 'big');
    expect(
      await screen.findByRole('alert', { name: /^Enter one length/ }),
    ).toBeOnTheScreen();
  });

  it('ranks by the measurements of an incoming observation', async () => {
    await openRoute('FootprintKey', {
      observation: { source: 'ruler', printLengthMm: 140, printWidthMm: 110 },
    });
    expect(
      await screen.findByRole('button', {
        name: /^Moose.*Fits: length, width/,
      }),
    ).toBeOnTheScreen();
  });

  it('shows the photo of an incoming observation', async () => {
    const photo = {
      path: '/cache/print.jpg',
      width: 800,
      height: 600,
      origin: 'camera',
      capturedAt: null,
    };
    await openRoute('FootprintKey', { observation: { source: 'scan', photo } });
    expect(
      await screen.findByRole('button', { name: 'Your photo' }),
    ).toBeOnTheScreen();
  });

  it('opens the editor for an unidentified animal', async () => {
    await enterCoyoteAnswers();
    await pressButton('Save as unidentified');
    expect(await screen.findByText('Unidentified animal')).toBeOnTheScreen();
  });

  it('compares the selected species', async () => {
    await enterCoyoteAnswers();
    await pressControl('checkbox', 'Compare Red Fox');
    await pressControl('checkbox', 'Compare Grey Wolf');
    await pressButton('Compare');
    expect(await findComparedNames()).toEqual(['Red Fox', 'Grey Wolf']);
  });

  it('compares a single selected species with the best match', async () => {
    await enterCoyoteAnswers();
    await pressControl('checkbox', 'Compare Grey Wolf');
    await pressButton('Compare');
    expect(await findComparedNames()).toEqual(['Grey Wolf', 'Coyote']);
  });

  it('deselects the earliest species when a fourth is selected', async () => {
    await enterCoyoteAnswers();
    for (const name of ['Coyote', 'Red Fox', 'Domestic Dog', 'Grey Wolf']) {
      await pressControl('checkbox', `Compare ${name}`);
    }
    expect(
      screen.getByRole('checkbox', { name: 'Compare Coyote' }),
    ).not.toBeChecked();
  });
});

describe('Compare', () => {
  it('shows the diagnostic trait of each listed pair', async () => {
    await openRoute('Compare', {
      speciesIds: ['canis-latrans', 'vulpes-vulpes', 'canis-familiaris'],
    });
    expect(await screen.findAllByText(/ or .*\?$/)).toHaveLength(3);
  });

  it('marks a species that is out of range', async () => {
    await openRoute('Compare', {
      speciesIds: ['puma-concolor', 'panthera-leo'],
    });
    expect(
      await screen.findByText('Not known at your place'),
    ).toBeOnTheScreen();
  });

  it('keeps a species that has no footprint record', async () => {
    await openRoute('Compare', {
      speciesIds: ['vulpes-vulpes', 'vulpes-velox'],
    });
    expect(await findComparedNames()).toEqual(['Red Fox', 'Swift Fox']);
  });
});

it('skips the size step when the observation has a size', async () => {
  const observation = { source: 'ruler', printLengthMm: 65, printWidthMm: 50 };
  await openRoute('FootprintKey', { observation });
  await pressButton('Claws: not answered');
  await pressControl('radio', 'Claw marks');
  expect(
    await screen.findByText('What pattern does the trail make?'),
  ).toBeOnTheScreen();
});
