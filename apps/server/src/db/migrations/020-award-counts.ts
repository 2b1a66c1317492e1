export const awardCountsMigration = `
  alter table xp_events add award_count smallint not null default 1;

  -- The points give the count, unless the rule is 0 or a retune has not reached this CV.
  update xp_events set award_count = case
    when xp_rules.points > 0 and not exists (select from xp_recalculation where finished_at is null)
      then xp_events.points / xp_rules.points
    when xp_events.key = 'experiences' then (
      select least(5, count(distinct (fold_name(title), fold_name(employer), start_month)))
      from experiences where candidate_id = xp_events.candidate_id
    )
    else (
      select least(3, count(distinct (fold_name(title), fold_name(school), year)))
      from educations where candidate_id = xp_events.candidate_id
    )
  end
  from xp_rules
  where xp_rules.key = xp_events.key and xp_events.key in ('experiences', 'education');
`;
