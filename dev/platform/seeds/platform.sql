-- The objects that the platform manages in every project. Runs as a superuser.
create schema auth;
create schema storage;
create schema extensions;
grant usage on schema public, auth, storage, extensions to anon, authenticated, service_role;

create function auth.jwt() returns jsonb language sql stable
  as $$ select nullif(current_setting('request.jwt.claims', true), '')::jsonb $$;
create function auth.uid() returns uuid language sql stable as $$ select (auth.jwt() ->> 'sub')::uuid $$;
create function auth.role() returns text language sql stable as $$ select auth.jwt() ->> 'role' $$;
create function auth.email() returns text language sql stable as $$ select auth.jwt() ->> 'email' $$;

create table auth.users (
  id uuid primary key default gen_random_uuid(),
  email varchar(255),
  raw_user_meta_data jsonb,
  last_sign_in_at timestamptz,
  created_at timestamptz default now()
);
alter table auth.users enable row level security;
grant all on auth.users to pg_database_owner;

create table storage.buckets (id text primary key, name text not null, public boolean default false);
create table storage.objects (
  id uuid primary key default gen_random_uuid(),
  bucket_id text references storage.buckets,
  name text,
  owner uuid,
  owner_id text,
  metadata jsonb
);
alter table storage.buckets enable row level security;
alter table storage.objects enable row level security;
grant all on storage.buckets, storage.objects to anon, authenticated, service_role;

-- A real project has a cluster of its own, so a sum over pg_database must not count this server's other databases.
alter function pg_catalog.pg_database_size(name) rename to pg_database_size_in_cluster;
create function pg_catalog.pg_database_size(database_name name) returns bigint language sql
  as $$ select case when database_name = current_database() then pg_database_size_in_cluster(database_name) else 0 end $$;
