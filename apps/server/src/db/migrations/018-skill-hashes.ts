export const skillHashesMigration = `
  drop index stack_entries_order, stack_entries_skills;
  drop function scope_skill_keys;

  create function hash_skill_keys(keys text[]) returns bigint[] language sql
    return array(select ('x' || left(md5(key), 13))::bit(52)::bigint from unnest(keys) as key);
  alter table stack_entries alter skill_keys type bigint[] using hash_skill_keys(skill_keys);
  alter table stack_entries rename skill_keys to skill_hashes;
  drop function hash_skill_keys;

  create index stack_entries_order
    on stack_entries (activity_id, city_id, negated_xp, negated_active_ms, candidate_id)
    include (contract_mask, weekday_mask, has_dated_minutes, comparable_salary,
      weekly_minutes, free_exception_minutes, skill_hashes);

  -- Mixes the stack into each hash, so that a lookup reads no entry of another stack.
  create function scope_skill_hashes(activity_id integer, city_id integer, hashes bigint[])
    returns bigint[] language plpgsql immutable parallel safe as $$
    begin
      for index in 1..cardinality(hashes) loop
        hashes[index] := hashes[index] # (activity_id::bigint << 32 | city_id);
      end loop;
      return hashes;
    end
  $$;
  -- With fastupdate, every lookup would also scan the pending list.
  create index stack_entries_skills on stack_entries
    using gin (scope_skill_hashes(activity_id, city_id, skill_hashes))
    with (fastupdate = off);
  analyze stack_entries;
`;
