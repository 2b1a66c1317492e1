export const insightsMigration = `
  -- A view is new only if both of its hashes are, so signing in or changing network adds none.
  create table cv_views (
    candidate_id uuid not null references candidates on delete cascade,
    date date not null,
    network_hash text not null,
    account_hash text,
    primary key (candidate_id, date, network_hash),
    unique (candidate_id, date, account_hash)
  );
  create index cv_views_date on cv_views (date);
`;
