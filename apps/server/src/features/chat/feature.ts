import type { Feature } from '../../lib/feature';

export const chatFeature: Feature = {};
