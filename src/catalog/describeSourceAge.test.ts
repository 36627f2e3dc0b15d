import {describeSourceAge} from './describeSourceAge';

it.each([
  [['2024', '2024'], 'Sources date from 2024.'],
  [['2021-2023', 'published 2016'], 'Sources date from 2016 to 2023.'],
  [['2025 or earlier'], 'Sources date from 2025, or earlier.'],
  [['2024', null], 'Sources date from 2024; some are undated.'],
  [[null], 'Sources are undated.'],
])('describes the years %j as "%s"', (dataYears, expected) => {
  const sources = dataYears.map(dataYear => ({dataYear}));

  expect(describeSourceAge(sources)).toBe(expected);
});
