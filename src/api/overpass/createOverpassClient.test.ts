import {startStubServer} from '../../../test/startStubServer';
import {createOverpassClient} from './createOverpassClient';

const CENTER = {lat: -33.87, lon: 151.21};

let server;

function fetchStations(scenario) {
  return createOverpassClient({
    url: `${server.getUrl('stations', scenario)}/api/interpreter`,
    userAgent: 'WorldCityGuide/1.0.0',
  }).fetchStations(CENTER);
}

beforeEach(async () => {
  server = await startStubServer();
});

afterEach(() => {
  jest.useRealTimers();
  return server.close();
});

it('sends a form whose only field is the query around the center', async () => {
  await fetchStations('ok');

  const [{headers, body}] = server.requests;
  expect(headers['content-type']).toBe('application/x-www-form-urlencoded');
  expect(Object.fromEntries(new URLSearchParams(body))).toEqual({
    data: '[out:json][timeout:20];(nwr["railway"="station"](around:15000,-33.87,151.21);nwr["station"="subway"](around:15000,-33.87,151.21););out tags center 20001;',
  });
});

it('identifies the app in the User-Agent', async () => {
  await fetchStations('ok');

  expect(server.requests[0].headers['user-agent']).toBe('WorldCityGuide/1.0.0');
});

it('returns the cleaned stations, nearest first', async () => {
  const stations = await fetchStations('ok');

  expect(stations.slice(0, 3).map(station => station.name)).toEqual([
    'Sample Central',
    'Sample Park',
    'Sample Market',
  ]);
});

it('returns no stations for an empty response', async () => {
  expect(await fetchStations('empty')).toEqual([]);
});

it.each([
  ['429', 'busy'],
  ['504', 'busy'],
  ['remark', 'busy'],
  ['html', 'invalidResponse'],
  ['offline', 'network'],
])('rejects the %s scenario with kind %s', async (scenario, kind) => {
  await expect(fetchStations(scenario)).rejects.toMatchObject({kind});
});

it('does not repeat a refused request', async () => {
  await fetchStations('429').catch(() => {});

  expect(server.requests).toHaveLength(1);
});

it('times out a hanging request at 20 s', async () => {
  const realSetTimeout = setTimeout;
  const flushEventLoop = () =>
    new Promise(resolve => realSetTimeout(resolve, 10));
  jest.useFakeTimers();
  const onError = jest.fn();
  const request = fetchStations('hang').catch(onError);
  while (server.requests.length === 0) {
    await flushEventLoop();
  }

  jest.advanceTimersByTime(19_999);
  await flushEventLoop();
  expect(onError).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);
  await request;
  expect(onError.mock.calls[0][0].kind).toBe('timeout');
});
