import type { AvailabilityException } from '@onhand/core/contract/availability';
import type { Generated } from 'kysely';

export interface AvailabilityTables {
  /** `ends_at` follows the time zone of the seeker's first city when the row was saved. */
  availability_exceptions: AvailabilityException & { candidate_id: string; ends_at: Date };
  bookings: { id: Generated<string>; candidate_id: string; starts_at: Date; ends_at: Date };
}
