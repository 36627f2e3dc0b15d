/** Formats 5148.2 as "5,148". Avoids Intl.NumberFormat, which Hermes runs through a slow native call. */
export function formatNumber(value: number, fractionDigits = 0): string {
  return value.toFixed(fractionDigits).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** Formats 33,412,000 as "33.4M" and 181,400 as "181,000". */
export function formatPopulation(population: number): string {
  const rounded = Math.round(population / 1000) * 1000;
  return rounded >= 1e6
    ? `${formatNumber(population / 1e6, 1)}M`
    : formatNumber(rounded);
}

export function formatCount(
  count: number,
  singular: string,
  plural: string,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
