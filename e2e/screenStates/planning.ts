import type {Page} from '@playwright/test';

import type {ScreenState} from './ScreenState';

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole('heading', {name, exact: true})
    .evaluate(heading => heading.scrollIntoView());
}

function createSectionState(
  name: string,
  url: string,
  heading: string,
): ScreenState {
  return {
    name,
    url,
    prepare: page => scrollToHeading(page, heading),
    expectedText: heading,
  };
}

function openCityPicker(page: Page) {
  return page.getByRole('button', {name: 'Change Mumbai'}).click();
}

function searchFor(page: Page, query: string) {
  return page.getByRole('searchbox').fill(query);
}

export const PLANNING_STATES: ScreenState[] = [
  {name: 'compare', url: '/compare/london/mumbai', expectedText: /apart/},
  {
    name: 'compare-long-names',
    url: '/compare/ho-chi-minh-city/rio-de-janeiro',
    expectedText: 'No overlap',
  },
  createSectionState(
    'compare-hours',
    '/compare/san-francisco/auckland',
    'Working hours',
  ),
  createSectionState('compare-plugs', '/compare/amman/sao-paulo', 'Climate'),
  createSectionState(
    'compare-facts',
    '/compare/dubai/johannesburg',
    'Population',
  ),
  {
    name: 'compare-same-city',
    url: '/compare/paris/paris',
    expectedText: 'Choose a city',
  },
  {
    name: 'compare-not-found',
    url: '/compare/paris/atlantis',
    expectedText: 'Not found',
  },
  {
    name: 'city-picker',
    url: '/compare/london/mumbai',
    prepare: openCityPicker,
    expectedText: 'Abu Dhabi',
  },
  {
    name: 'city-picker-empty',
    url: '/compare/london/mumbai',
    async prepare(page) {
      await openCityPicker(page);
      await searchFor(page, 'Atlantis');
    },
    expectedText: 'No other city matches',
  },
  {
    name: 'driver-card',
    url: '/driver/athens-laiko-general-hospital',
    expectedText: 'Copy address',
  },
  {
    name: 'driver-card-long-name',
    url: '/driver/beijing-china-japan-friendship-hospital-international-department',
    expectedText: 'Copy address',
  },
  {
    name: 'driver-card-long-word',
    url: '/driver/frankfurt-universitatsklinikum-frankfurt',
    expectedText: 'Copy address',
  },
  {
    name: 'driver-card-right-to-left-name',
    url: '/driver/casablanca-clinique-des-specialites-achifaa',
    expectedText: 'Casablanca',
  },
  {
    name: 'driver-card-not-found',
    url: '/driver/unknown',
    expectedText: 'Not found',
  },
  createSectionState('climate-sub-zero', '/city/montreal/info', 'Climate'),
  createSectionState(
    'climate-southern-estimate',
    '/city/rio-de-janeiro/info',
    'Climate',
  ),
  createSectionState('climate-monsoon', '/city/mumbai/info', 'Climate'),
  {
    name: 'swift-offer',
    url: '/search',
    prepare: page => searchFor(page, 'abcd mt 2l'),
    expectedText: 'Read as a SWIFT code',
  },
  {
    name: 'swift-reading',
    url: '/search',
    async prepare(page) {
      await searchFor(page, 'wxmw mt 2l 123');
      await page.getByRole('button', {name: 'Read as a SWIFT code'}).click();
    },
    expectedText: 'may not exist',
  },
];
