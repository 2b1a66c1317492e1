import type { Feature } from '../../lib/feature';

export const blocksFeature: Feature = {};
