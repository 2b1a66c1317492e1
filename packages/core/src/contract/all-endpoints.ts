import { accountEndpoints } from './account';
import { authEndpoints } from './auth';
import { availabilityEndpoints } from './availability';
import { blockEndpoints } from './block';
import { callEndpoints } from './call';
import { candidateEndpoints } from './candidates';
import { chatEndpoints } from './chat';
import { cvDocumentEndpoints } from './cv-document';
import { saveSectionEndpoints } from './cv-sections';
import { deviceEndpoints } from './device';
import type { Endpoint } from './endpoint';
import { healthEndpoints } from './health';
import { insightEndpoints } from './insight';
import { legalEndpoints } from './legal';
import { offerEndpoints } from './offer';
import { ownCvEndpoints } from './own-cv';
import { recruiterEndpoints } from './recruiter';
import { reportEndpoints } from './report';
import { savedSearchEndpoints } from './saved-search';
import { securityEndpoints } from './security';
import { shortlistEndpoints } from './shortlist';
import { stackEndpoints } from './stack';
import { verificationEndpoints } from './verification';
import { xpEndpoints } from './xp';

const endpointGroups = {
  health: healthEndpoints,
  auth: authEndpoints,
  account: accountEndpoints,
  ownCv: ownCvEndpoints,
  saveSection: saveSectionEndpoints,
  xp: xpEndpoints,
  stack: stackEndpoints,
  candidates: candidateEndpoints,
  recruiter: recruiterEndpoints,
  chat: chatEndpoints,
  block: blockEndpoints,
  call: callEndpoints,
  device: deviceEndpoints,
  availability: availabilityEndpoints,
  cvDocument: cvDocumentEndpoints,
  offer: offerEndpoints,
  shortlist: shortlistEndpoints,
  savedSearch: savedSearchEndpoints,
  report: reportEndpoints,
  verification: verificationEndpoints,
  insight: insightEndpoints,
  security: securityEndpoints,
  legal: legalEndpoints,
};

type ValueOf<Group> = Group extends unknown ? Group[keyof Group] : never;

/** Each endpoint's type by its method and path, so that a client can call it without its schemas. */
export type EndpointsByKey = {
  [
    Target in ValueOf<ValueOf<typeof endpointGroups>> as `${Target['method']} ${Target['path']}`
  ]: Target;
};

/** Such as `GET /candidates/:id`. */
export type EndpointKey = keyof EndpointsByKey;

/** For the server and its tools. The app imports only this module's types. */
export const ENDPOINT_GROUPS: Record<string, Record<string, Endpoint>> = endpointGroups;

export const ALL_ENDPOINTS = Object.values(ENDPOINT_GROUPS).flatMap((group) =>
  Object.values(group),
);
