import type { Feature } from '../../lib/feature';

export const retentionFeature: Feature = {};
