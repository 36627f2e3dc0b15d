export interface Rect {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function hasOverlap(first: Rect, second: Rect): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}
