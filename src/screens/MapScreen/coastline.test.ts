import detailCells from '@/assets/map/coastlineDetail.json';
import overview from '@/assets/map/coastlineOverview.json';

const PATHS = [overview, ...detailCells].map(({path}) => path);

// Browsers skip a malformed ring, but react-native-svg throws on Android.
it('has only well-formed rings', () => {
  const rings = PATHS.flatMap(path => path.split(/(?=M)/));

  expect(
    rings.filter(ring => !/^M-?\d+ -?\d+l([ -]\d+[ -]\d+)+z$/.test(ring)),
  ).toEqual([]);
});

it('stays within its 300 kB share of the bundle', () => {
  expect(PATHS.join('').length).toBeLessThan(300_000);
});
