import { accountEndpoints } from './account';
import { authEndpoints } from './auth';
import { candidateEndpoints } from './candidates';
import { saveSectionEndpoints } from './cv-sections';
import type { Endpoint } from './endpoint';
import { healthEndpoints } from './health';
import { ownCvEndpoints } from './own-cv';
import { stackEndpoints } from './stack';
import { xpEndpoints } from './xp';

/** For the server and its tools. The app imports single groups, to keep its bundles small. */
export const ENDPOINT_GROUPS: Record<string, Record<string, Endpoint>> = {
  health: healthEndpoints,
  auth: authEndpoints,
  account: accountEndpoints,
  ownCv: ownCvEndpoints,
  saveSection: saveSectionEndpoints,
  xp: xpEndpoints,
  stack: stackEndpoints,
  candidates: candidateEndpoints,
};

export const ALL_ENDPOINTS = Object.values(ENDPOINT_GROUPS).flatMap((group) =>
  Object.values(group),
);
