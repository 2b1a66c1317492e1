import type { Feature } from '../../lib/feature';

export const cvImportFeature: Feature = {};
