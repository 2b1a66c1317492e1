export const jobHeartbeatsMigration = `
  create table job_runner_heartbeats (
    runner_id text primary key,
    recorded_at timestamptz(3) not null
  );
`;
