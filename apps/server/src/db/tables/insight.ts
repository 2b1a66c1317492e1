export interface InsightTables {
  cv_views: {
    candidate_id: string;
    /** Local to the candidate's first city. */
    date: string;
    network_hash: string;
    /** Null for a signed-out viewer. */
    account_hash: string | null;
  };
}
