// Writes the English name of each ISO 3166-1 country, and of Kosovo, because Hermes has no Intl.DisplayNames.
import {writeFileSync} from 'node:fs';

const OUTPUT_PATH = 'src/catalog/countryNames.json';
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
// CLDR names these regions, but ISO 3166-1 assigns them to no country.
const UNASSIGNED_CODES = 'AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' ');

const regionNames = new Intl.DisplayNames('en-GB', {
  type: 'region',
  fallback: 'none',
});

/** Intl replaces a withdrawn code, such as SU, with its successor. */
function isCurrentCode(code: string): boolean {
  return new Intl.Locale('und', {region: code}).region === code;
}

const entries = LETTERS.flatMap(first => LETTERS.map(second => first + second))
  .filter(code => isCurrentCode(code) && !UNASSIGNED_CODES.includes(code))
  .map(code => [code, regionNames.of(code)?.replace(' SAR China', '')])
  .filter(([, name]) => name !== undefined);

writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
);
console.log(`${OUTPUT_PATH}: ${entries.length} countries`);
