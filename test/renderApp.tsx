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

/** Launches the whole app from the link to `path`. Returns its services. */
export async function renderApp(path, serviceOverrides = {}) {
  const services = createFakeServices(serviceOverrides);
  const onReady = jest.fn();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(LINK_PREFIX + path);
  render(<App services={services} onReady={onReady} />);
  await waitFor(() => expect(onReady).toHaveBeenCalled());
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
}

export function pressButton(name) {
  return pressControl('button', name);
}
