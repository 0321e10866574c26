/** Number and count formatting without Intl, which is slow on Hermes. */
export function formatNumber(value: number): string {
  const [integerDigits, fractionDigits] = String(value).split('.');
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionDigits ? `${groupedDigits}.${fractionDigits}` : groupedDigits;
}

export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes >= 1e9) {
    return `${(sizeBytes / 1e9).toFixed(1)} GB`;
  }
  if (sizeBytes >= 1e6) {
    return `${(sizeBytes / 1e6).toFixed(1)} MB`;
  }
  return `${Math.ceil(sizeBytes / 1e3)} KB`;
}
