import type {Page} from '@playwright/test';

import type {ScreenState} from './ScreenState';

function createSearchStep(query: string) {
  return (page: Page) => page.getByRole('searchbox').fill(query);
}

function createFilterStep(...names: string[]) {
  return async (page: Page) => {
    for (const name of names) {
      await page.getByRole('radio', {name}).click();
    }
  };
}

export const CATALOG_STATES: ScreenState[] = [
  {name: 'cities-all', url: '/cities', expectedText: '103 cities'},
  {
    name: 'cities-no-favourites',
    url: '/cities',
    prepare: createFilterStep('Favourites'),
    expectedText: 'Tap the star',
  },
  {
    name: 'cities-favourites',
    url: '/cities',
    async prepare(page) {
      await page.getByRole('button', {name: 'Add Abu Dhabi'}).click();
      await page.getByRole('button', {name: 'Add Accra'}).click();
      await page.getByRole('radio', {name: 'Favourites'}).click();
    },
    expectedText: '2 cities',
  },
  {
    name: 'cities-europe',
    url: '/cities',
    prepare: createFilterStep('Continent', 'Europe'),
    expectedText: 'Amsterdam',
  },
  {
    name: 'cities-antarctica',
    url: '/cities',
    prepare: createFilterStep('Continent', 'Antarctica'),
    expectedText: 'No cities in Antarctica',
  },
  {name: 'search-examples', url: '/search', expectedText: 'Banks and money'},
  {
    name: 'search-results',
    url: '/search',
    prepare: createSearchStep('paris'),
    expectedText: 'France',
  },
  {
    name: 'search-sanctioned-bank',
    url: '/search',
    prepare: createSearchStep('sberbank'),
    expectedText: 'Under sanctions',
  },
  {
    name: 'search-no-results',
    url: '/search',
    prepare: createSearchStep('atlantis resort'),
    expectedText: 'No results',
  },
  {
    name: 'search-at-limit',
    url: '/search',
    prepare: createSearchStep('x'.repeat(120)),
    expectedText: 'No results',
  },
  {name: 'city-info', url: '/city/tokyo/info', expectedText: 'Japanese Yen'},
  {
    name: 'city-info-long-name',
    url: '/city/ho-chi-minh-city/info',
    expectedText: 'Vietnamese Dong',
  },
  {
    name: 'city-info-airport',
    url: '/city/mumbai/info?highlight=BOM',
    expectedText: 'Driving side',
  },
  {
    name: 'city-postal',
    url: '/city/london/postal?highlight=london-sw19-wimbledon',
    expectedText: 'Wimbledon',
  },
  {
    name: 'city-postal-no-codes',
    url: '/city/dubai/postal',
    expectedText: 'use no postal code',
  },
  {
    name: 'city-banks-copied',
    url: '/city/paris/banks?highlight=paris-bnpafrpp',
    prepare: page => page.getByRole('button', {name: 'Copy BNPAFRPP'}).click(),
    expectedText: 'Copied',
  },
  {
    name: 'city-banks-long-codes',
    url: '/city/montreal/banks',
    expectedText: 'TDOMCATTTOR',
  },
  {
    name: 'city-banks-restricted',
    url: '/city/moscow/banks',
    expectedText: 'Cut off from SWIFT',
  },
  {
    name: 'city-hospitals',
    url: '/city/paris/hospitals',
    expectedText: 'Ambulance',
  },
  {
    name: 'city-hospitals-two-numbers',
    url: '/city/colombo/hospitals',
    expectedText: 'sources disagree',
  },
  {
    name: 'city-hotels',
    url: '/city/johannesburg/hotels',
    expectedText: 'Show driver',
  },
  {
    name: 'city-not-found',
    url: '/city/atlantis',
    expectedText: 'City not found',
  },
];
