/** The side margin of every screen. */
export const GUTTER = 20;
