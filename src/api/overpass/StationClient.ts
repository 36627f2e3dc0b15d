export interface StationClient {}
