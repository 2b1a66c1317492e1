import type { Feature } from '../../lib/feature';

export const savedSearchesFeature: Feature = {};
