/** Acceptance tests of Quick identify, offline. */
import { screen } from '@testing-library/react-native';
import {
  createTestDevice,
  mockHttp,
  pressButton,
  pressControl,
  renderRoute,
} from '../support/renderApp';

function openQuickIdentify(settings = {}) {
  return renderRoute(
    'QuickIdentify',
    undefined,
    createTestDevice({ isOnline: false, settings }),
  );
}

async function chooseOptions(...names) {
  for (const name of names) {
    await pressControl('radio', name);
  }
}

async function readMatchCount() {
  const countText = await screen.findByText(/^[\d,]+ animals/);
  return Number(countText.props.children.replace(/\D/g, ''));
}

describe('acceptance check 7: Quick identify ranks full matches first', () => {
  it('lowers the match count with each answer', async () => {
    await openQuickIdentify();
    for (const name of ['Mammal', /^Large/, /^Carnivore/]) {
      const previousCount = await readMatchCount();
      await chooseOptions(name);
      expect(await readMatchCount()).toBeLessThan(previousCount);
    }
  });

  it('starts the list with a full match', async () => {
    await openQuickIdentify();
    await chooseOptions('Mammal', /^Large/, /^Carnivore/);
    await pressButton('Show matches');
    const [firstRow] = await screen.findAllByRole('button', {
      name: /of 3 traits$/,
    });
    expect(firstRow).toHaveAccessibleName(/Mammal.*3 of 3 traits$/);
  });

  it('sends no request', async () => {
    await openQuickIdentify();
    await chooseOptions('Mammal');
    await pressButton('Show matches');
    await screen.findAllByRole('button', { name: /1 of 1 trait$/ });
    expect(mockHttp.history).toHaveLength(0);
  });
});

describe('Quick identify', () => {
  it('counts neither a skipped step nor an unknown answer', async () => {
    await openQuickIdentify();
    await pressButton('Skip');
    await chooseOptions(/^Tiny/);
    await pressButton('Claws: not answered');
    await chooseOptions('Unknown');
    await pressButton('Show matches');
    expect(
      await screen.findAllByRole('button', { name: /1 of 1 trait$/ }),
    ).not.toHaveLength(0);
  });

  it('lists partial matches when no species matches fully', async () => {
    await openQuickIdentify();
    await chooseOptions('Insect', /^Large/);
    await screen.findByText('No animal matches every answer');
    await pressButton('Show matches');
    expect(
      await screen.findAllByRole('button', { name: /1 of 2 traits$/ }),
    ).not.toHaveLength(0);
  });

  it('clears one answer', async () => {
    await openQuickIdentify();
    await chooseOptions('Bird');
    await pressButton('Previous');
    await pressButton('Clear this answer');
    expect(screen.getByRole('radio', { name: 'Bird' })).not.toBeChecked();
  });

  it('clears every answer on Start again', async () => {
    await openQuickIdentify();
    await chooseOptions('Bird', /^Small/);
    await pressButton('Start again');
    expect(await screen.findByText(/animals in the guide$/)).toBeOnTheScreen();
  });

  it('labels the size classes in imperial units', async () => {
    await openQuickIdentify({ unitSystem: 'imperial' });
    await pressButton('Skip');
    expect(
      await screen.findByRole('radio', { name: 'Large, Over 4.9 ft' }),
    ).toBeOnTheScreen();
  });
});
