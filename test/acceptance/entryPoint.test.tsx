import '../nativeMocks/installNativeMocks';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

it('reaches the Animals list from index.js with only the native libraries mocked', async () => {
  const registerSpy = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getRootComponent] = registerSpy.mock.calls.find(
    ([appName]) => appName === 'Pugmark',
  );
  const Root = getRootComponent();
  render(<Root />);
  fireEvent.press(
    await screen.findByRole('button', { name: 'Start exploring' }),
  );
  expect(
    await screen.findByRole('button', { name: /^Aardvark,/ }),
  ).toBeOnTheScreen();
});
