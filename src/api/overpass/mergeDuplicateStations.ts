import type {Station} from '@/models/station';
import {type Coordinates, calculateDistanceKm} from '@/utils/distance';

const MERGE_DISTANCE_KM = 0.7;
/** About 0.78 km. It exceeds the merge distance, so a duplicate lies in the same grid cell or an adjacent one. */
const CELL_HEIGHT_DEGREES = 0.007;
/** Exceeds the number of columns around the globe, so that each cell has its own index. */
const ROW_STRIDE = 100_000;
const NEIGHBOUR_OFFSETS = [-ROW_STRIDE, 0, ROW_STRIDE].flatMap(rowOffset => [
  rowOffset - 1,
  rowOffset,
  rowOffset + 1,
]);

/** Stations by cell index. */
type Grid = Map<number, Station[]>;

function getCellIndex({lat, lon}: Coordinates, center: Coordinates): number {
  const cellWidthDegrees =
    CELL_HEIGHT_DEGREES / Math.cos((center.lat * Math.PI) / 180);
  return (
    Math.floor(lat / CELL_HEIGHT_DEGREES) * ROW_STRIDE +
    Math.floor(lon / cellWidthDegrees)
  );
}

function getNameKeys({type, name, localName}: Station): string[] {
  return [name, localName]
    .filter(text => text !== null)
    .map(text => `${type}:${text.toLowerCase()}`);
}

function hasNeighbour(
  grid: Grid,
  cellIndex: number,
  station: Station,
): boolean {
  return NEIGHBOUR_OFFSETS.some(offset =>
    grid
      .get(cellIndex + offset)
      ?.some(other => calculateDistanceKm(station, other) <= MERGE_DISTANCE_KM),
  );
}

/**
 * Keeps one of the stations that share a type and either name within 700 m, since each line of an interchange is
 * often mapped separately. A grid per name keeps the time linear even when every station has the same name.
 */
export function mergeDuplicateStations(
  stations: Station[],
  center: Coordinates,
): Station[] {
  const gridsByNameKey = new Map<string, Grid>();
  const uniqueStations: Station[] = [];
  // The first of a group is kept, so stations with both names go first.
  const candidates = [
    ...stations.filter(station => station.localName !== null),
    ...stations.filter(station => station.localName === null),
  ];

  for (const station of candidates) {
    const cellIndex = getCellIndex(station, center);
    const grids = getNameKeys(station).map(nameKey => {
      const grid: Grid = gridsByNameKey.get(nameKey) ?? new Map();
      gridsByNameKey.set(nameKey, grid);
      return grid;
    });
    if (!grids.some(grid => hasNeighbour(grid, cellIndex, station))) {
      uniqueStations.push(station);
      for (const grid of grids) {
        grid.set(cellIndex, [...(grid.get(cellIndex) ?? []), station]);
      }
    }
  }
  return uniqueStations;
}
