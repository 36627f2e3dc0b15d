import {projectCoordinates, unprojectPoint} from './mercator';

it.each([
  [0, 0.5],
  [85.051129, 0],
  [-66.51326, 0.75],
])('projects latitude %d to y = %d', (lat, y) => {
  expect(projectCoordinates({lat, lon: 0}).y).toBeCloseTo(y, 6);
});

it.each([
  {lat: 49.3, lon: -123.1},
  {lat: -36.8, lon: 174.8},
  {lat: -21.1, lon: -175.2},
])('unprojects $lat, $lon back from its world point', coordinates => {
  expect(unprojectPoint(projectCoordinates(coordinates))).toEqual({
    lat: expect.closeTo(coordinates.lat, 6),
    lon: expect.closeTo(coordinates.lon, 6),
  });
});
