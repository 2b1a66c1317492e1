import type { Feature } from '../../lib/feature';

export const cvExportFeature: Feature = {};
