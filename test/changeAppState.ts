import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';

/** Calls the AppState listeners that have not been removed. */
export function changeAppState(state) {
  const {calls, results} = AppState.addEventListener.mock;
  const listeners = calls
    .filter(
      ([eventName], index) =>
        eventName === 'change' &&
        results[index].value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
  return act(async () => listeners.forEach(listener => listener(state)));
}
