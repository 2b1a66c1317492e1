import type { AccountTables } from './accounts';
import type { AvailabilityTables } from './availability';
import type { CandidateTables } from './candidates';
import type { CatalogTables } from './catalog';
import type { ChatTables } from './chat';
import type { NotificationTables } from './notification';
import type { RankingTables } from './ranking';

export type Tables = AccountTables &
  CandidateTables &
  CatalogTables &
  RankingTables &
  NotificationTables &
  ChatTables &
  AvailabilityTables;
