const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Formats `1 page` or `2 pages`. `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? `${Math.ceil(sizeBytes / 1024)} KB`
    : `${(sizeBytes / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
