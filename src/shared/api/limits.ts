import { BYTES_PER_MEGABYTE } from '../format/text';

/** The server's limits, so that a form refuses offline what it would refuse. */
export const LIMITS = {
  nicknameLength: 60,
  titleLength: 120,
  shortTextLength: 200,
  longTextLength: 10_000,
  messageLength: 2000,
  minPasswordLength: 8,
  maxPasswordLength: 256,
  dollars: 999_999_999,
  minYearBuilt: 1500,
  squareFeet: 1_000_000,
  earliestDate: '1900-01-01',
  pdfBytes: 40 * BYTES_PER_MEGABYTE,
  imageBytes: 20 * BYTES_PER_MEGABYTE,
  scanPageCount: 60,
};
