import type { Feature } from '../../lib/feature';

export const notificationsFeature: Feature = {};
