export const rateLimitLockMigration = `
  -- A function, so that the count gets a snapshot that is taken after the wait for the lock.
  create function lock_and_count_rate_limit_events(bucket_key text, counted_at timestamptz)
    returns integer language plpgsql as $$
    begin
      perform pg_advisory_xact_lock(hashtextextended(bucket_key, 0));
      return (
        select count(*) from rate_limit_events where key = bucket_key and expires_at > counted_at
      );
    end
  $$;
`;
