export const LILLE = {lat: 50.63297, lon: 3.05858};

export function createFakeLocation(
  result = {status: 'found', position: LILLE},
) {
  return {findPosition: jest.fn(async () => result)};
}
