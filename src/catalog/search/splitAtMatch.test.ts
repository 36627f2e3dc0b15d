import {splitAtMatch} from './splitAtMatch';

it.each([
  ['BNP Paribas', 'par', ['BNP ', 'Par', 'ibas']],
  ['Landstraße', 'strasse', ['Land', 'straße', '']],
  ['Große Gasse', 'gasse', ['Große ', 'Gasse', '']],
  ['Białołęka', 'lole', ['Bia', 'łołę', 'ka']],
  ["King's College", 'kings col', ['', "King's Col", 'lege']],
  ['104-0061', '10400', ['', '104-00', '61']],
  ['Pasta Station', 'sta', ['Pasta ', 'Sta', 'tion']],
  ['Paris', '', ['', '', 'Paris']],
])('splits "%s" around "%s"', (text, query, expected) => {
  expect(splitAtMatch(text, query)).toEqual(expected);
});
