export const CAMERA_ANIMATION_MS = 300;
export const TILE_MAP_TIMEOUT_MS = 4000;
/** Google's SDK chooses the duration of a fit to bounds, and reports no end if the camera does not move. */
export const TILE_MAP_EXIT_MS = 600;

/** The bundled map's left and right edge. It lies in the Bering Strait, so that it cuts no continent. */
export const WEST_EDGE_LON = -169;
export const MAX_ZOOM = 7;

/** The width of the world in the coordinates of each coastline's paths. */
export const OVERVIEW_EXTENT = 4096;
export const DETAIL_EXTENT = 65_536;
/** The size in dp at which the whole world is laid out and rasterised. The camera scales it from there. */
export const WORLD_LAYER_SIZE = 512;
/** South of this world y, the bundled map is plain ice. */
export const POLAR_CAP_Y = 0.92;

export const PIN_DIAMETER = 28;
export const LABEL_HEIGHT = 14;
/** Between a pin and its label. */
export const LABEL_GAP = 2;
