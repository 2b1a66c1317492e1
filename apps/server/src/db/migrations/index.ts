import { catalogMigration } from './001-catalog';
import { accountsMigration } from './002-accounts';
import { candidatesMigration } from './003-candidates';
import { rankingMigration } from './004-ranking';
import { notificationsMigration } from './005-notifications';
import { chatMigration } from './006-chat';
import { availabilityMigration } from './007-availability';
import { offersMigration } from './008-offers';
import { recruiterListsMigration } from './009-recruiter-lists';
import { staffMigration } from './010-staff';
import { moderationMigration } from './011-moderation';
import { insightsMigration } from './012-insights';
import { accountSecurityMigration } from './013-account-security';
import { linkedEmailsMigration } from './014-linked-emails';
import { jobHeartbeatsMigration } from './015-job-heartbeats';
import { rateLimitLockMigration } from './016-rate-limit-lock';
import { stackVersionsMigration } from './017-stack-versions';
import { skillHashesMigration } from './018-skill-hashes';
import { coveringArrivalsIndexMigration } from './019-covering-arrivals-index';
import { awardCountsMigration } from './020-award-counts';
import { messagePushesMigration } from './021-message-pushes';

/** SQL scripts, applied in name order. A released migration never changes. */
export const MIGRATIONS: Record<string, string> = {
  '001-catalog': catalogMigration,
  '002-accounts': accountsMigration,
  '003-candidates': candidatesMigration,
  '004-ranking': rankingMigration,
  '005-notifications': notificationsMigration,
  '006-chat': chatMigration,
  '007-availability': availabilityMigration,
  '008-offers': offersMigration,
  '009-recruiter-lists': recruiterListsMigration,
  '010-staff': staffMigration,
  '011-moderation': moderationMigration,
  '012-insights': insightsMigration,
  '013-account-security': accountSecurityMigration,
  '014-linked-emails': linkedEmailsMigration,
  '015-job-heartbeats': jobHeartbeatsMigration,
  '016-rate-limit-lock': rateLimitLockMigration,
  '017-stack-versions': stackVersionsMigration,
  '018-skill-hashes': skillHashesMigration,
  '019-covering-arrivals-index': coveringArrivalsIndexMigration,
  '020-award-counts': awardCountsMigration,
  '021-message-pushes': messagePushesMigration,
};
