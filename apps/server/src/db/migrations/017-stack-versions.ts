export const stackVersionsMigration = `
  -- Every write to a stack updates its row, so pages keep room for heap-only updates.
  create table stack_versions (
    activity_id integer not null,
    city_id integer not null,
    version bigint not null default random() * 2 ^ 52,
    primary key (activity_id, city_id)
  ) with (fillfactor = 70);
  insert into stack_versions (activity_id, city_id)
    select distinct activity_id, city_id from stack_counts order by activity_id, city_id;
`;
