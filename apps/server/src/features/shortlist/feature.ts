import type { Feature } from '../../lib/feature';

export const shortlistFeature: Feature = {};
