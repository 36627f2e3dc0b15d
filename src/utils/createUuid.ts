function createHexDigits(digitCount: number): string {
  return Array.from({length: digitCount}, () =>
    Math.floor(Math.random() * 16).toString(16),
  ).join('');
}

/** A version 4 UUID for local records. Not for secrets: Hermes has no `crypto`, so it uses `Math.random`. */
export function createUuid(): string {
  return [
    createHexDigits(8),
    createHexDigits(4),
    `4${createHexDigits(3)}`,
    `8${createHexDigits(3)}`,
    createHexDigits(12),
  ].join('-');
}
