import { accountSecurityFeature } from './features/account-security/feature';
import { createAccountFeature } from './features/account/feature';
import { authFeature } from './features/auth/feature';
import { availabilityFeature } from './features/availability/feature';
import { createBlocksFeature } from './features/blocks/feature';
import { chatFeature } from './features/chat/feature';
import { loadMessages } from './features/chat/read-messages';
import { contactFeature } from './features/contact/feature';
import { cvExportFeature } from './features/cv-export/feature';
import { cvImportFeature } from './features/cv-import/feature';
import { cvFeature } from './features/cv/feature';
import { healthFeature } from './features/health/feature';
import { idleSeekersFeature } from './features/idle-seekers/feature';
import { insightsFeature } from './features/insights/feature';
import { legalFeature } from './features/legal/feature';
import { moderationFeature } from './features/moderation/feature';
import { notificationsFeature } from './features/notifications/feature';
import { offersFeature } from './features/offers/feature';
import { photosFeature } from './features/photos/feature';
import { rateLimitsFeature } from './features/rate-limits/feature';
import { createRealtimeFeature } from './features/realtime/feature';
import { recruitersFeature } from './features/recruiters/feature';
import { reportsFeature } from './features/reports/feature';
import { createRetentionFeature } from './features/retention/feature';
import { savedSearchesFeature } from './features/saved-searches/feature';
import { shortlistFeature } from './features/shortlist/feature';
import { stackFeature } from './features/stack/feature';
import { staffMetricsFeature } from './features/staff-metrics/feature';
import { createStaffFeature } from './features/staff/feature';
import { verificationFeature } from './features/verification/feature';
import { xpFeature } from './features/xp/feature';
import type { Feature } from './lib/feature';

const productFeatures: Feature[] = [
  healthFeature,
  rateLimitsFeature,
  authFeature,
  photosFeature,
  xpFeature,
  stackFeature,
  createRealtimeFeature({ loadMessages }),
  notificationsFeature,
  recruitersFeature,
  chatFeature,
  contactFeature,
  availabilityFeature,
  cvImportFeature,
  cvExportFeature,
  offersFeature,
  shortlistFeature,
  savedSearchesFeature,
  idleSeekersFeature,
  reportsFeature,
  verificationFeature,
  moderationFeature,
  staffMetricsFeature,
  insightsFeature,
  accountSecurityFeature,
  legalFeature,
  // Last, because erasing a CV locks its stacks, which every transaction locks last.
  cvFeature,
];
const userDataFeatures = [createBlocksFeature(productFeatures), ...productFeatures];
export const ALL_FEATURES = [
  ...userDataFeatures,
  createAccountFeature(userDataFeatures),
  createRetentionFeature(userDataFeatures),
  createStaffFeature(userDataFeatures),
];

export const ALL_ROUTES = ALL_FEATURES.flatMap((feature) => feature.routes ?? []);
export const ALL_JOBS = ALL_FEATURES.flatMap((feature) => feature.jobs ?? []);
