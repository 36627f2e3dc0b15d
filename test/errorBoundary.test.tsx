import {screen} from '@testing-library/react-native';

import {getBanks} from '@/catalog/rows';

import {pressButton, pressControl, renderApp} from './renderApp';

jest.mock('@/catalog/rows', () => ({
  ...jest.requireActual('@/catalog/rows'),
  getBanks: jest.fn(),
}));

async function crashBanksTab() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  getBanks.mockImplementation(() => {
    throw new Error('getBanks failed');
  });
  await renderApp('city/paris');
  await pressControl('tab', 'Banks');
}

it('replaces a screen that throws with a message', async () => {
  await crashBanksTab();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('restarts at the tabs, not at the launch link', async () => {
  await crashBanksTab();

  await pressButton('Restart');

  expect(await screen.findByRole('button', {name: 'Cities'})).toBeOnTheScreen();
});
