import type { Feature } from '../../lib/feature';

export const availabilityFeature: Feature = {};
