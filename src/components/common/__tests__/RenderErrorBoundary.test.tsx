import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import RenderErrorBoundary from '../RenderErrorBoundary';

function renderFailingChild() {
  const Child = jest.fn(() => {
    throw new Error('injected failure');
  });
  render(
    <RenderErrorBoundary>
      <Child />
    </RenderErrorBoundary>,
  );
  return Child;
}

describe('RenderErrorBoundary', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

  it('shows a message when a child throws', () => {
    renderFailingChild();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('renders the child again on Retry', () => {
    renderFailingChild().mockImplementation(() => <Text>Recovered</Text>);
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
