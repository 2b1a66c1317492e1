import type { Feature } from '../../lib/feature';

export const realtimeFeature: Feature = {};
