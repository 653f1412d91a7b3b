import { redactPasswords } from './redact-passwords';

test.each([
  "create role reader login PASSWORD 'hunter2' valid until 'infinity'",
  "alter role reader password /* new */ 'hunter2'",
  "-- alter role reader password 'hunter2'",
  "create user mapping for reader server remote options (user 'reader', password 'hunter2')",
  "do $$ begin alter role reader password 'hunter2'; end $$",
  "do $$ begin execute 'alter role reader password ''hunter2'''; end $$",
  "do $$ declare new_password text := 'hunter2'; begin null; end $$",
  "update auth.users set encrypted_password = extensions.crypt('hunter2', gen_salt('bf')) where id = 1",
  "select * from accounts a where a.password = 'hunter2'",
  "select dblink_connect('host=db password=hunter2 user=reader')",
  "create subscription copy connection 'postgres://reader:hunter2@db/shop' publication orders",
])('redacts only the password of %s', (sql) => {
  expect(redactPasswords(sql)).toBe(sql.replace('hunter2', '<redacted password>'));
});

test.each(["E'hunter\\'2'", '$p$hunter2$p$', '‘hunter2’', "'hunter2"])('redacts the literal %s', (literal) => {
  expect(redactPasswords(`alter role reader password ${literal}`)).toBe(
    "alter role reader password '<redacted password>'",
  );
});

test.each([
  "select 'password', 'other' from settings where name = 'password' and kind = 'text'",
  "select 1 -- the password's length",
  "select 'https://example.com:8443/reset-password'",
  'alter role reader password null',
  "select dblink_connect('host=db password=<redacted password> user=reader')",
])('leaves %s alone', (sql) => {
  expect(redactPasswords(sql)).toBe(sql);
});
