import type { AccountTables } from './accounts';
import type { AvailabilityTables } from './availability';
import type { CandidateTables } from './candidates';
import type { CatalogTables } from './catalog';
import type { ChatTables } from './chat';
import type { InsightTables } from './insight';
import type { ModerationTables } from './moderation';
import type { NotificationTables } from './notification';
import type { OfferTables } from './offer';
import type { RankingTables } from './ranking';
import type { RecruiterListTables } from './recruiter-list';
import type { StaffTables } from './staff';

export type Tables = AccountTables &
  CandidateTables &
  CatalogTables &
  RankingTables &
  NotificationTables &
  ChatTables &
  AvailabilityTables &
  OfferTables &
  RecruiterListTables &
  StaffTables &
  ModerationTables &
  InsightTables;
