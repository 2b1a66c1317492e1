import type { Feature } from '../../lib/feature';

export const insightsFeature: Feature = {};
