import type {ServerResponse} from 'node:http';

import type {StubHandler} from './StubHandler.ts';

const AREA_PATTERN = /around:15000,(-?[\d.]+),(-?[\d.]+)/;
const TIMEOUT_REMARK =
  'runtime error: Query timed out in "query" at line 1 after 21 seconds.';

const METRO_TAGS = {railway: 'station', station: 'subway'};
const TRAIN_TAGS = {railway: 'station', train: 'yes'};
const NUMBERED_STATION_COUNT = 40;
const SPACING_DEGREES = 0.002;

/** In order of distance. The app merges the third into the second, and drops the last two. */
const SAMPLE_TAGS = [
  {...TRAIN_TAGS, name: 'Sample Central'},
  {...METRO_TAGS, name: '見本公園', 'name:en': 'Sample Park'},
  {...METRO_TAGS, name: '見本公園'},
  {...METRO_TAGS, name: 'Sample Market'},
  {...TRAIN_TAGS, name: 'Sample University and Exhibition Centre North'},
  {...METRO_TAGS, name: 'محطة نموذجية', 'name:en': 'Sample Harbour'},
  ...Array.from({length: NUMBERED_STATION_COUNT}, (_, index) => ({
    ...(index % 3 === 0 ? TRAIN_TAGS : METRO_TAGS),
    name: `Sample Station ${index + 1}`,
  })),
  {...METRO_TAGS, name: 'Sample Extension', construction: 'yes'},
  METRO_TAGS,
];

/** Alternates nodes and ways along a line north of the centre. */
function createSampleElements(centreLat: number, lon: number): object[] {
  return SAMPLE_TAGS.map((tags, index) => {
    const id = index + 1;
    const lat = Number((centreLat + id * SPACING_DEGREES).toFixed(7));
    return index % 2 === 0
      ? {type: 'node', id, lat, lon, tags}
      : {type: 'way', id, center: {lat, lon}, tags};
  });
}

function sendJson(response: ServerResponse, fields: object): void {
  response
    .writeHead(200, {'Content-Type': 'application/json'})
    .end(JSON.stringify({version: 0.6, generator: 'Overpass stub', ...fields}));
}

function sendHtml(
  response: ServerResponse,
  status: number,
  message: string,
): void {
  response
    .writeHead(status, {'Content-Type': 'text/html'})
    .end(`<!DOCTYPE html><html><body><p>${message}</p></body></html>`);
}

export const handleOverpassRequest: StubHandler = (
  {scenario, path, body},
  response,
) => {
  const query = new URLSearchParams(body).get('data') ?? '';
  const [, lat, lon] = AREA_PATTERN.exec(query) ?? [];
  if (path !== '/api/interpreter') {
    return sendHtml(response, 404, 'Not found');
  }
  if (!lat || !lon) {
    return sendHtml(response, 400, 'Error: the query has no around filter');
  }
  switch (scenario) {
    case 'ok':
      return sendJson(response, {
        elements: createSampleElements(Number(lat), Number(lon)),
      });
    case 'empty':
      return sendJson(response, {elements: []});
    case 'remark':
      return sendJson(response, {elements: [], remark: TIMEOUT_REMARK});
    case 'html':
      return sendHtml(response, 200, 'Sign in to use this network');
    case '429':
      return sendHtml(response, 429, 'Error: rate limited');
    case '504':
      return sendHtml(response, 504, 'Error: the server is too busy');
    case 'hang':
      return;
    default:
      return sendHtml(response, 400, 'Error: unknown stations scenario');
  }
};
