import {writeStoredValue} from '@/atoms/storedValue';

import {createMemoryStore} from './fakes/stores';
import {renderApp} from './renderApp';

/** Launches the app with its clock at the ISO `instant` and with `settings` stored. */
export function renderAppAt(instant, path, settings = {}) {
  jest.useFakeTimers({now: Date.parse(instant)});
  const appStore = createMemoryStore();
  writeStoredValue(appStore, 'settings', settings);
  return renderApp(path, {appStore});
}
