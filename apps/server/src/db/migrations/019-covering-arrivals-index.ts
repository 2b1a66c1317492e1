export const coveringArrivalsIndexMigration = `
  -- An alert for a radius sorts every arrival of its cities, which then needs no table access.
  drop index stack_arrivals_activity_id_city_id_arrived_at_idx;
  create index stack_arrivals_order on stack_arrivals (activity_id, city_id, arrived_at)
    include (candidate_id, kind);
`;
