/** Offered before the user types, by heading. A test checks that each one has results. */
export const EXAMPLE_QUERIES = {
  'Cities, countries and airports': ['Lisbon', 'Japan', 'Bombay', 'LHR'],
  'Banks and money': ['BNPA', 'HSBC', 'Yen', 'Nasdaq'],
  'Postcodes and districts': ['SW19', 'Ginza', '10001'],
  'Hospitals and hotels': ['Tokyo hospitals', 'Hilton'],
};
