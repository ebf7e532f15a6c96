import type { Home } from '../../../shared/api/types';
import { formatNumber, joinDetails } from '../../../shared/format/text';

/** Omits the address, which only the home's own form shows. */
export function describeHome({ yearBuilt, sqft }: Home): string {
  return joinDetails(
    yearBuilt !== null && `Built ${yearBuilt}`,
    sqft !== null && `${formatNumber(sqft)} sq ft`,
  );
}
