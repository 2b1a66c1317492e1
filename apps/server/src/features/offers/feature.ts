import type { Feature } from '../../lib/feature';

export const offersFeature: Feature = {};
