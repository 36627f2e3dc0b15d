import {screen} from '@testing-library/react-native';

import {renderApp} from './renderApp';

jest.mock('@/catalog/rows', () => ({
  ...jest.requireActual('@/catalog/rows'),
  getPostalEntries: () => [],
  getFacilities: () => [],
}));

it.each([
  ['postal', 'No postal codes listed'],
  ['hospitals', 'No hospitals listed'],
  ['hotels', 'No hotels listed'],
])('says so when the %s tab has no rows', async (tab, message) => {
  await renderApp(`city/paris/${tab}`);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('keeps the emergency numbers of a city without hospitals', async () => {
  await renderApp('city/paris/hospitals');

  expect(screen.getByRole('link', {name: /^Call Ambulance/})).toBeOnTheScreen();
});
