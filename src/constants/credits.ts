export const OPENSTREETMAP_COPYRIGHT_URL =
  'https://www.openstreetmap.org/copyright';
