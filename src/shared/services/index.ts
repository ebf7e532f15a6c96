import { createRequiredContext } from '../createRequiredContext';
import type { PlatformServices } from './PlatformServices';

export type * from './PlatformServices';
export { readJsonItems } from './readJsonItems';

export const [ServicesContext, useServices] =
  createRequiredContext<PlatformServices>('ServicesContext');
