export interface MapColors {
  water: string;
  land: string;
  label: string;
  labelHalo: string;
}

/** By map style, which is independent of the theme. The satellite image fades to `water` in the north and to `land` in the south. */
export const MAP_COLORS = {
  standard: {
    water: '#CFE4F7',
    land: '#F7F5EE',
    label: '#2B3545',
    labelHalo: '#FFFFFF',
  },
  dark: {
    water: '#0B1424',
    land: '#22304A',
    label: '#D5DCE8',
    labelHalo: '#0B1424',
  },
  satellite: {
    water: '#04112B',
    land: '#EFEFEF',
    label: '#FFFFFF',
    labelHalo: '#000000',
  },
} satisfies Record<string, MapColors>;

export const DARK_MAP_ROAD_COLOR = '#35466A';
export const DARK_MAP_BORDER_COLOR = '#5B6C8F';
