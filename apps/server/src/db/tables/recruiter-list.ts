import type { SearchQuery } from '@onhand/core/contract/stack';
import type { Generated } from 'kysely';

export interface RecruiterListTables {
  shortlist_entries: {
    recruiter_id: string;
    candidate_id: string;
    /** As shown when the entry was added, so that a hidden CV's later edits stay private. */
    first_name: string;
    note: string;
    created_at: Date;
  };
  saved_searches: {
    id: Generated<string>;
    recruiter_id: string;
    query: SearchQuery;
    /** Equal for equal queries, which the alert job evaluates together. */
    query_hash: string;
    created_at: Date;
    /** The end of a fixed period. */
    expires_at: Date | null;
    alerted_at: Date | null;
  };
  /** Everyone whom a search has reported. */
  saved_search_matches: { saved_search_id: string; candidate_id: string; alerted_at: Date };
  stack_arrivals: {
    candidate_id: string;
    activity_id: number;
    city_id: number;
    /** `listing`: entered the stack. `hours`: stated new hours while in it. */
    kind: 'listing' | 'hours';
    arrived_at: Date;
  };
}
