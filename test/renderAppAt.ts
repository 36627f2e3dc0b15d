import {writeStoredValue} from '@/atoms/storedValue';

import {createMemoryStore} from './fakes/stores';
import {renderApp} from './renderApp';

/** Launches the app with its clock at the ISO `instant` and with `settings` stored. Needs fake timers. */
export function renderAppAt(instant, path, settings = {}) {
  jest.setSystemTime(Date.parse(instant));
  const appStore = createMemoryStore();
  writeStoredValue(appStore, 'settings', settings);
  return renderApp(path, {appStore});
}
