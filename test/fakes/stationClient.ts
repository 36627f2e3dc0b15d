export const SHINJUKU = {
  id: 'node/1',
  name: 'Shinjuku',
  localName: '新宿',
  type: 'train',
  lat: 35.6896,
  lon: 139.7006,
  distanceKm: 4.62,
};

export const GINZA = {
  id: 'way/1',
  name: 'Ginza',
  localName: null,
  type: 'metro',
  lat: 35.6717,
  lon: 139.765,
  distanceKm: 1.94,
};

export function createFakeStationClient() {
  return {fetchStations: jest.fn(async () => [GINZA, SHINJUKU])};
}
