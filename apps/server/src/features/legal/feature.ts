import type { Feature } from '../../lib/feature';

export const legalFeature: Feature = {};
