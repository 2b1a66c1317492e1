import type { Feature } from '../../lib/feature';

export const recruitersFeature: Feature = {};
