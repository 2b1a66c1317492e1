import type { Role } from '@onhand/core/contract/endpoint';

/** The first screen of a signed-in user. */
export const LANDING_PATHS: Record<Role, string> = { seeker: '/home', recruiter: '/search' };
