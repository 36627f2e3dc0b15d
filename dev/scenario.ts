/** The values that the controls offer for each address parameter. The first is the default. */
export const SCENARIO_OPTIONS = {
  offline: ['0', '1'],
  location: [
    '50.63,3.06',
    '35.44,139.64',
    '-17.71,178.07',
    'denied',
    'timeout',
  ],
  stations: ['ok', 'empty', '429', '504', 'remark', 'html', 'hang'],
  ai: [
    'ok',
    '401',
    '429',
    '503',
    'regionBlocked',
    'modelUnavailable',
    'empty',
    'hang',
  ],
  links: ['supported', 'unsupported'],
  fontScale: ['1', '1.3', '2'],
} as const;

export type ScenarioName = keyof typeof SCENARIO_OPTIONS;

// Read once: navigation rewrites the address.
const parameters = new URLSearchParams(window.location.search);
const changeEvents = new EventTarget();

export function getScenario(name: ScenarioName): string {
  return parameters.get(name) ?? SCENARIO_OPTIONS[name][0];
}

export function setScenario(name: ScenarioName, value: string): void {
  parameters.set(name, value);
  changeEvents.dispatchEvent(new Event('change'));
}

/** Calls `listener` now and after each change. Returns the unsubscribe function. */
export function subscribeToScenario(listener: () => void): () => void {
  const subscription = new AbortController();
  const options = {signal: subscription.signal};
  changeEvents.addEventListener('change', listener, options);
  window.addEventListener('online', listener, options);
  window.addEventListener('offline', listener, options);
  listener();
  return () => subscription.abort();
}

export function getIsOnline(): boolean {
  return navigator.onLine && getScenario('offline') !== '1';
}

/** The base address at which the stub server answers with the current scenario. */
export function getStubUrl(name: 'stations' | 'ai'): string {
  return `/stub/${name}/${getIsOnline() ? getScenario(name) : 'offline'}`;
}
