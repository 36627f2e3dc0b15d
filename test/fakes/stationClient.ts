export function createFakeStationClient() {
  return {};
}
