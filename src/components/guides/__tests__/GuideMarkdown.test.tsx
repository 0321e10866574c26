import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { bundledCatalog } from '../../../../test/support/bundledCatalog';
import {
  createTestDevice,
  TEST_CONFIG,
} from '../../../../test/support/renderApp';
import AppProviders from '../../../context/AppProviders';
import GuideMarkdown from '../GuideMarkdown';

async function renderMarkdown(markdown) {
  render(
    <AppProviders
      device={createTestDevice()}
      config={TEST_CONFIG}
      bundledCatalog={bundledCatalog}
    >
      <NavigationContainer>
        <GuideMarkdown markdown={`## Heading\n\n${markdown}`} />
      </NavigationContainer>
    </AppProviders>,
  );
  await screen.findByRole('heading', { name: 'Heading' });
}

it('renders no remote image', async () => {
  await renderMarkdown('![Fox](https://images.test/fox.png)');
  expect(JSON.stringify(screen.toJSON())).not.toContain('images.test');
});

describe.each(['http://site.test', 'tel:5550100'])('a link to %s', href => {
  beforeEach(() => renderMarkdown(`See [this](${href}).`));

  it('keeps its text', () => {
    expect(screen.getByText('See this.')).toBeOnTheScreen();
  });

  it('has no link role', () => {
    expect(screen.queryAllByRole('link').length).toBe(0);
  });
});

it('numbers an ordered list from its first number', async () => {
  await renderMarkdown('3. Third\n4. Fourth');
  expect(screen.getByText('4.')).toBeOnTheScreen();
});

it('joins the lines of a paragraph with a space', async () => {
  await renderMarkdown('First line\nsecond line');
  expect(
    screen.getByText('First line second line', { normalizer: text => text }),
  ).toBeOnTheScreen();
});
