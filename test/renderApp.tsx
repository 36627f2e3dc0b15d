import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {LINK_PREFIX} from '@/constants/app';

import {App} from '../App';
import {createFakeServices} from './createFakeServices';

const SETTLE_DURATION_MS = 50;

/** Runs the short timers with which lists and navigators finish a change. */
function settleScreen() {
  return act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

/** Launches the whole app from the link to `path`. Returns its services. */
export async function renderApp(path, serviceOverrides = {}) {
  // Timers then fire only inside `act`. Passing the time keeps a clock that the test has set.
  jest.useFakeTimers({now: Date.now()});
  const services = createFakeServices(serviceOverrides);
  const onReady = jest.fn();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(LINK_PREFIX + path);
  render(<App services={services} onReady={onReady} />);
  await waitFor(() => expect(onReady).toHaveBeenCalled());
  await settleScreen();
  return services;
}

/** Closes the app and launches it again with the same stored data. */
export function relaunchApp(path, services) {
  screen.unmount();
  return renderApp(path, services);
}

/** Waits for the control with `role` and `name`, then presses it. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, {name});
  // The braces keep `act` from awaiting a handler whose request hangs.
  await act(async () => {
    fireEvent.press(control);
  });
  await settleScreen();
}

export function pressButton(name) {
  return pressControl('button', name);
}
