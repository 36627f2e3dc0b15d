import {screen} from '@testing-library/react-native';

import {pressButton, renderApp} from './renderApp';

it('opens a tab from the tab bar', async () => {
  await renderApp('cities');

  await pressButton('Settings');

  expect(screen.getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
});
