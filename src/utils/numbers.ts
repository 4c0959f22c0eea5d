export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Formats with a typographic minus sign, and without one when the value rounds to zero. */
export function formatNumber(value: number, fractionDigits = 0): string {
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  return value < 0 && Number(magnitude) !== 0 ? `−${magnitude}` : magnitude;
}
