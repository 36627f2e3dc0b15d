import {act, fireEvent, screen} from '@testing-library/react-native';

import {getFacilities} from '@/catalog/rows';

import {createServicesWithKey} from './aiSteps';
import {createMemoryStore} from './fakes/stores';
import fixture from './fixtures/storedDataV1.json';
import {renderApp} from './renderApp';

const DOUBLE_TAP_INTERVAL_MS = 100;
const LONG_LIST_CONTROL_COUNT = 30;

const PATHS = [
  'map',
  'cities',
  'nearby',
  'ai',
  'settings',
  'search',
  'conversations',
  'privacy',
  'sources',
  'city/tokyo/info',
  'city/tokyo/banks',
  'city/tokyo/hospitals',
  'city/tokyo/stations',
  'compare/tokyo/paris',
  `driver/${getFacilities('tokyo', 'hotel')[0].id}`,
];

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchWithStoredData(path) {
  const services = createServicesWithKey({
    appStore: createMemoryStore({...fixture.appStore, settings: undefined}),
    conversationStore: createMemoryStore(fixture.conversationStore),
  });
  services.aiClients.primary.setOutcome('hang');
  await renderApp(path, services);
  await advanceTime(1000);
  return services;
}

function isTabBarButton(control) {
  return control.props.accessibilityLargeContentTitle !== undefined;
}

function listControls() {
  const controls = screen
    .getAllByRole(/^(button|link|radio|tab)$/)
    .filter(control => !isTabBarButton(control));
  // The middle of a long list of rows or pins only repeats its controls.
  return controls.length > LONG_LIST_CONTROL_COUNT
    ? [...controls.slice(0, 6), ...controls.slice(-6)]
    : controls;
}

function countOutgoingCalls({links, aiClients, stationClient}) {
  const mocks = [
    ...Object.values(links),
    aiClients.primary.ask,
    aiClients.primary.validateKey,
    stationClient.fetchStations,
  ];
  return mocks.reduce((count, mock) => count + mock.mock.calls.length, 0);
}

async function pressTwice(control) {
  for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
    await act(async () => {
      fireEvent.press(control);
    });
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  }
}

beforeEach(() => jest.useFakeTimers({now: Date.parse('2027-01-11T09:00Z')}));

it.each(PATHS)(
  'sends nothing twice and does not crash when a control of %s is double-tapped',
  async path => {
    await launchWithStoredData(path);
    const controlCount = listControls().length;

    for (let controlIndex = 0; controlIndex < controlCount; controlIndex++) {
      screen.unmount();
      const services = await launchWithStoredData(path);
      const callCountBefore = countOutgoingCalls(services);

      await pressTwice(listControls()[controlIndex]);

      expect(
        countOutgoingCalls(services) - callCountBefore,
      ).toBeLessThanOrEqual(1);
      expect(screen.queryByText('Something went wrong')).toBeNull();
    }
  },
);
