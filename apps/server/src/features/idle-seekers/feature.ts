import type { Feature } from '../../lib/feature';
import { checkIdleSeekersJob } from './check-idle-seekers';

export const idleSeekersFeature: Feature = { jobs: [checkIdleSeekersJob] };
