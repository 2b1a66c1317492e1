import type { Feature } from '../../lib/feature';

export const contactFeature: Feature = {};
