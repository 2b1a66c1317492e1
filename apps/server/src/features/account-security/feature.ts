import type { Feature } from '../../lib/feature';

export const accountSecurityFeature: Feature = {};
