import { analyzeSql } from './analyze-sql';
import { findDryRunObstacle, validateSql } from './validate-sql';

test.each([
  ['-- note', 'empty'],
  ['select \0', 'nulCharacter'],
  ['select ‘paid’', 'typography'],
  ["select 'paid", 'unterminated'],
  ['select 1 /* note', 'unterminated'],
  ["alter role reader password '<redacted password>'", 'redactedPassword'],
  ['begin; delete from logs where id = 1', 'openTransaction'],
  ['start transaction; savepoint a; rollback to a', 'openTransaction'],
  ['begin; commit and chain', 'openTransaction'],
])('rejects %j as %s', (sql, kind) => {
  expect(validateSql(sql)).toMatchObject({ problem: { kind } });
});

test.each(['begin; select 1; end', 'begin; abort', 'begin; commit and no chain', 'do $$ begin null; end $$'])(
  'accepts %s',
  (sql) => {
    expect(validateSql(sql)).toHaveProperty('statements');
  },
);

test.each([
  [500_000, 'statements'],
  [500_001, 'problem'],
])('a text of %i characters yields %s', (length, expectedKey) => {
  expect(Object.keys(validateSql('select 1'.padEnd(length)))).toEqual([expectedKey]);
});

test.each([
  ['delete from logs; commit', 'transactionControl'],
  ['select * into backup from logs', 'selectInto'],
  ['drop index concurrently logs_index', 'refusesTransaction'],
  ['delete from logs; drop table logs', null],
])('the dry-run obstacle of %s is %s', (sql, expectedObstacle) => {
  expect(findDryRunObstacle(analyzeSql(sql).statements)).toBe(expectedObstacle);
});
