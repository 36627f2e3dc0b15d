import type {GeoContext} from 'd3-geo';

/** Writes SVG path data as relative integer steps, which take about half the bytes of d3's absolute points. */
export class RelativePathWriter implements GeoContext {
  path = '';
  private x = 0;
  private y = 0;

  moveTo(x: number, y: number): void {
    this.x = Math.round(x);
    this.y = Math.round(y);
    this.path += `M${this.x} ${this.y}l`;
  }

  lineTo(x: number, y: number): void {
    this.appendNumber(Math.round(x) - this.x);
    this.appendNumber(Math.round(y) - this.y);
    this.x = Math.round(x);
    this.y = Math.round(y);
  }

  closePath(): void {
    this.path += 'z';
  }

  beginPath(): void {}

  arc(): void {
    throw new Error('RelativePathWriter cannot draw a Point geometry');
  }

  private appendNumber(value: number): void {
    this.path += value < 0 ? value : ` ${value}`;
  }
}
