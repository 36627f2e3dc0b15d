import {geoArea, geoMercator, geoPath} from 'd3-geo';
import type {FeatureCollection, MultiPolygon} from 'geojson';
import {readFileSync} from 'node:fs';
import {feature} from 'topojson-client';
import {planarTriangleArea, presimplify, simplify} from 'topojson-simplify';
import type {GeometryCollection, Topology} from 'topojson-specification';

import {DETAIL_EXTENT, OVERVIEW_EXTENT, WEST_EDGE_LON} from '@/constants/map';
import type {Rect} from '@/screens/MapScreen/geometry/rect';
import {type Coordinates, calculateDistanceKm} from '@/utils/distance';

import {RelativePathWriter} from './RelativePathWriter';

type LandTopology = Topology<{land: GeometryCollection}>;
/** The area, in square degrees, below which a detail at `position` is dropped. */
type GetTolerance = (position: Coordinates) => number;

const OVERVIEW_TOLERANCE = 0.05;
const DETAIL_TOLERANCE = 0.0004;
/** The detail tolerance doubles at this distance from the nearest city, and then grows with its square. */
const DETAIL_RADIUS_KM = 260;
const MAX_DETAIL_TOLERANCE = 0.02;
/** An island must be this many times the tolerance, or it would be left as a bare triangle. */
const MIN_ISLAND_TO_TOLERANCE_RATIO = 5;
const SQUARE_DEGREES_PER_STERADIAN = (180 / Math.PI) ** 2;

const CELLS_PER_SIDE = 8;
/** Cells overlap, so that antialiasing leaves no seam between them. */
const CELL_OVERLAP = 128;

function toCoordinates([lon, lat]: number[]): Coordinates {
  return {lon: lon!, lat: lat!};
}

function loadLand(fileName: string, getTolerance: GetTolerance): MultiPolygon {
  const source: LandTopology = JSON.parse(
    readFileSync(`node_modules/world-atlas/${fileName}`, 'utf8'),
  );
  const topology = simplify(
    presimplify(
      source,
      triangle =>
        planarTriangleArea(triangle) / getTolerance(toCoordinates(triangle[1])),
    ),
    1,
  );
  const {features} = feature(
    topology,
    topology.objects.land,
  ) as FeatureCollection<MultiPolygon>;

  const polygons = features.flatMap(({geometry}) => geometry.coordinates);
  return {
    type: 'MultiPolygon',
    coordinates: polygons.filter(coordinates => {
      const area = geoArea({type: 'Polygon', coordinates});
      const tolerance = getTolerance(toCoordinates(coordinates[0]![0]!));
      // Simplifying can reverse a small ring, which then encloses the rest of the globe.
      return (
        area < Math.PI &&
        area * SQUARE_DEGREES_PER_STERADIAN >
          tolerance * MIN_ISLAND_TO_TOLERANCE_RATIO
      );
    }),
  };
}

function drawLand(
  land: MultiPolygon,
  extent: number,
  {left, top, width, height}: Rect,
): string {
  const projection = geoMercator()
    .rotate([-WEST_EDGE_LON - 180, 0])
    .scale(extent / (2 * Math.PI))
    .translate([extent / 2, extent / 2])
    .precision(0)
    .clipExtent([
      [left - CELL_OVERLAP, top - CELL_OVERLAP],
      [left + width + CELL_OVERLAP, top + height + CELL_OVERLAP],
    ]);
  const writer = new RelativePathWriter();
  geoPath(projection, writer)(land);
  return writer.path;
}

export function buildOverviewPath(): string {
  return drawLand(
    loadLand('land-50m.json', () => OVERVIEW_TOLERANCE),
    OVERVIEW_EXTENT,
    {left: 0, top: 0, width: OVERVIEW_EXTENT, height: OVERVIEW_EXTENT},
  );
}

/** Spends the size budget near `cities`, where users zoom in. The phone draws only the cells in view. */
export function buildDetailCells(
  cities: Coordinates[],
): (Rect & {path: string})[] {
  const land = loadLand('land-10m.json', position => {
    const distanceKm = Math.min(
      ...cities.map(city => calculateDistanceKm(city, position)),
    );
    return Math.min(
      DETAIL_TOLERANCE * (1 + (distanceKm / DETAIL_RADIUS_KM) ** 2),
      MAX_DETAIL_TOLERANCE,
    );
  });
  const size = DETAIL_EXTENT / CELLS_PER_SIDE;

  return Array.from({length: CELLS_PER_SIDE ** 2}, (_, index) => {
    const rect = {
      left: (index % CELLS_PER_SIDE) * size,
      top: Math.floor(index / CELLS_PER_SIDE) * size,
      width: size,
      height: size,
    };
    return {...rect, path: drawLand(land, DETAIL_EXTENT, rect)};
  }).filter(cell => cell.path !== '');
}
