// Generates everything in src/assets/map, so that the phone projects and lays out nothing.
import {statSync, writeFileSync} from 'node:fs';

import {CITIES} from '@/catalog/cities';

import {buildDetailCells, buildOverviewPath} from './coastline';
import {buildPinLayout} from './pinLayout';
import {buildSatelliteImage} from './satellite';

const OUTPUT_DIRECTORY = 'src/assets/map';

function writeAsset(fileName: string, data: string | Buffer): void {
  const path = `${OUTPUT_DIRECTORY}/${fileName}`;
  writeFileSync(path, data);
  console.log(`${path}: ${Math.round(statSync(path).size / 1000)} kB`);
}

writeAsset('pinLayout.json', JSON.stringify(buildPinLayout(CITIES)));
writeAsset(
  'coastlineOverview.json',
  JSON.stringify({path: buildOverviewPath()}),
);
writeAsset('coastlineDetail.json', JSON.stringify(buildDetailCells(CITIES)));
buildSatelliteImage().then(image => writeAsset('satellite.jpg', image));
