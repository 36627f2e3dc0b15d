import type {ScreenState} from './ScreenState';

export const SETTINGS_STATES: ScreenState[] = [
  {name: 'settings', url: '/settings', expectedText: 'Map style'},
  {
    name: 'settings-ai-section',
    url: '/settings?section=ai',
    expectedText: 'AI guide',
  },
  {
    name: 'settings-clear-cache',
    url: '/city/tokyo/stations',
    async prepare(page) {
      await page.getByText('Sample Central').waitFor();
      await page.getByRole('button', {name: 'Back'}).click();
      await page.getByLabel('Settings', {exact: true}).click();
      await page.getByRole('button', {name: 'Clear station cache'}).click();
    },
    expectedText: 'Clear station cache?',
  },
  {name: 'privacy', url: '/privacy', expectedText: 'No account, no ads'},
  {
    name: 'sources',
    url: '/sources',
    expectedText: 'Confirm before you rely on it',
  },
  {
    name: 'sources-links',
    url: '/sources',
    prepare: page => page.getByText('OpenStreetMap stations').click(),
    expectedText: 'www.openstreetmap.org',
  },
];
