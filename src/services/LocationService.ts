export interface LocationService {}
