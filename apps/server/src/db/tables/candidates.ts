import type { ContractType, CvSection, Education, Experience, Slot } from '@onhand/core/cv/content';
import type { SalaryPeriod } from '@onhand/core/cv/salary';
import type { Generated } from 'kysely';

interface ListRow {
  candidate_id: string;
  position: number;
}

/** One table for each list in a CV. */
export interface CvListTables {
  candidate_activities: ListRow & { activity_id: number };
  candidate_locations: ListRow & { city_id: number };
  contract_preferences: ListRow & { type: ContractType };
  skills: ListRow & { label: string };
  /** Months are stored as their first day. */
  experiences: ListRow & Experience;
  educations: ListRow & Education;
  availability_slots: ListRow & Slot;
}

export interface CandidateTables extends CvListTables {
  candidates: {
    user_id: string;
    first_name: Generated<string>;
    photo_id: string | null;
    phone: string | null;
    allow_phone: Generated<boolean>;
    salary_cents: number | null;
    salary_period: SalaryPeriod | null;
    motivation: Generated<string>;
    is_available: Generated<boolean>;
    is_off_for_idleness: Generated<boolean>;
    idle_reminded_at: Date | null;
    section_revisions: Generated<Partial<Record<CvSection, number>>>;
    streak_day_count: Generated<number>;
    streak_last_date: string | null;
    xp: Generated<number>;
    completion_pct: Generated<number>;
    last_active_at: Date;
    updated_at: Date;
  };
}
