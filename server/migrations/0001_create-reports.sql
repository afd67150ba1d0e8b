-- Up Migration

create table reports (
  id uuid primary key,
  category text not null,
  -- description and reply_email become null after the retention period.
  description text,
  reply_email text,
  app_version text not null,
  platform text not null,
  locale text not null,
  received_at timestamptz not null default now(),
  forwarded_at timestamptz,
  check (description is not null or forwarded_at is not null)
);

create index reports_retention_index on reports (forwarded_at)
where forwarded_at is not null and description is not null;

-- Down Migration

drop table reports;
