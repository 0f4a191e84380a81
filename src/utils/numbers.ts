const UNITS = [
  { size: 1_000_000, suffix: 'M' },
  { size: 1_000, suffix: 'K' },
];

/** Formats 2450 as "2.4K". Hermes on iOS lacks the compact notation of Intl.NumberFormat. */
export function formatCount(count: number): string {
  const unit = UNITS.find(({ size }) => count >= size);
  if (!unit) return String(count);
  const tenths = Math.floor(count / (unit.size / 10));
  return `${tenths < 1000 ? tenths / 10 : Math.floor(tenths / 10)}${unit.suffix}`;
}

/** Formats (1, 'fan') as "1 fan" and (2450, 'fan') as "2.4K fans". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
