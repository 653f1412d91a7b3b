create table events (
  id bigint generated always as identity primary key,
  name text not null,
  path text,
  properties jsonb not null default '{}',
  occurred_at timestamptz not null default now()
);
alter table events enable row level security;

insert into events (name, path, properties, occurred_at)
select
  (array['page_view', 'page_view', 'add_to_cart', 'search', 'checkout'])[1 + n % 5],
  (array['/', '/products', '/cart', '/account'])[1 + n % 4],
  jsonb_build_object('duration_ms', n * 53 % 4000),
  timestamptz '2026-12-01 00:00+00' + n * interval '4 minutes'
from generate_series(1, 12000) as n;
