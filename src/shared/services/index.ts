import { createRequiredContext } from '../createRequiredContext';
import type { PlatformServices } from './PlatformServices';

export type * from './PlatformServices';

export const [ServicesContext, useServices] =
  createRequiredContext<PlatformServices>('ServicesContext');
