import type { Feature } from '../../lib/feature';

export const idleSeekersFeature: Feature = {};
