create table recipes (
  id serial primary key,
  title text not null,
  minutes integer,
  ingredients text[] not null default '{}',
  user_id uuid not null default auth.uid()
);
alter table recipes enable row level security;
create policy "manage own recipes" on recipes to authenticated using (user_id = (select auth.uid()));

insert into recipes (title, minutes, ingredients, user_id)
values
  ('Shakshuka', 25, '{eggs,tomatoes,cumin}', md5('cook')::uuid),
  ('Miso soup', 10, '{miso,tofu,wakame}', md5('cook')::uuid),
  ('Cardamom buns', 150, '{flour,butter,cardamom}', md5('cook')::uuid);
