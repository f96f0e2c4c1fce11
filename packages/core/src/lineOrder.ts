function leadingNumber(shortName: string): number {
  const number = Number.parseInt(shortName, 10);
  return Number.isNaN(number) ? Number.MAX_SAFE_INTEGER : number;
}

/** The order on a stop's sign: 1, 1א, 2, 10, then names with no number. */
export function compareLineNumbers(a: string, b: string): number {
  return leadingNumber(a) - leadingNumber(b) || Number(a > b) - Number(a < b);
}
