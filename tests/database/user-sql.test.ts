import { readCompletionCatalog } from '@/database/completion-catalog';
import { executeStatements } from '@/database/user-sql/execute-statements';
import { analyzeSql } from '@/sql/analyze-sql';
import statementCases from '@tests/fixtures/statements.json';
import { queryDatabase } from '@tests/support/database';
import { readFixture } from '@tests/support/fixtures';
import { createTestExecutor, platform, SANDBOX_REF } from '@tests/support/platform';

const PAID_LIMITS = { rowCount: 1000, byteCount: 100_000, addsLimit: false };
const FREE_LIMITS = { ...PAID_LIMITS, rowCount: 200, addsLimit: true };

const executeSql = createTestExecutor(SANDBOX_REF);

function executeText(sql: string, { limits = PAID_LIMITS, isDryRun = false } = {}) {
  return executeStatements(executeSql, analyzeSql(sql).statements, { limits, isDryRun });
}

async function getResult(...parameters: Parameters<typeof executeText>) {
  const execution = await executeText(...parameters);
  return execution.status === 'succeeded' ? execution.result : execution.failure;
}

async function countRows(source: string) {
  return (await queryDatabase(SANDBOX_REF, `select count(*)::int from ${source}`))[0].count;
}

beforeAll(async () => {
  await platform.resetPlatform();
  await queryDatabase(
    SANDBOX_REF,
    `${readFixture('statements-schema.sql')}
    create function write_log(id int) returns int language sql as 'insert into logs values (id) returning id';
    create table deferred_keys (id int unique deferrable initially deferred);
    create procedure commit_log(inout total int) language plpgsql as $$ begin insert into logs values (9); commit; total := 4 / total; end $$`,
  );
});

beforeEach(() => queryDatabase(SANDBOX_REF, 'delete from logs; insert into logs select generate_series(1, 3)'));

describe('rows', () => {
  test.each([
    ['numeric', false],
    ['jsonb', true],
  ])('the %s output of CALL is marked as possibly rounded: %s', async (typeName, expected) => {
    const sql = `create procedure echo_${typeName}(inout value ${typeName}) language sql as 'select value';
      call echo_${typeName}('9007199254740993')`;

    expect(await getResult(sql)).toMatchObject({ canBeRounded: expected });
  });

  test.each([
    ['select 1 as id, 2 as id, 3 as "1"', ['id', 'id', '1'], [['1', '2', '3']]],
    ['select id, name from users where false', ['id', 'name'], []],
    ["select null as a, '' as b, 'NULL' as c -- note", ['a', 'b', 'c'], [[null, '', 'NULL']]],
    [
      `select 0.1::float8 + 0.2 as a, 'NaN'::float8 as b, '[9007199254740993]'::jsonb as c`,
      ['a', 'b', 'c'],
      [['0.30000000000000004', 'NaN', '[9007199254740993]']],
    ],
    [`select '"\\u0000"'::json as a, $body0$x$body0$ as records`, ['a', 'records'], [['"\\u0000"', 'x']]],
    ['select logs from logs where id = 1', ['logs'], [['(1,)']]],
    ['select', [], [[]]],
    ['select id\r\nfrom users order by id fetch first 2 rows only;', ['id'], [['1'], ['2']]],
    ['show statement_timeout', ['statement_timeout'], [['28s']]],
    ['explain (costs off) select 1', ['QUERY PLAN'], [['Result']]],
    ['delete from logs where id = 1 returning id', ['id'], [['1']]],
    ['with d as (delete from logs returning id) select count(*) from d', ['count'], [['3']]],
    ['select 1 as first; select 2 as last where false', ['last'], []],
    ['begin isolation level serializable read only; select 1 as id; commit', ['id'], [['1']]],
    ['prepare pair as select 1 as id, 2 as id; execute pair', ['id', 'id'], [['1', '2']]],
    ['begin; declare ids cursor for select id from users order by id; fetch 1 from ids; commit', ['id'], [['1']]],
    ['begin; commit; show statement_timeout', ['statement_timeout'], [['28s']]],
    ['call commit_log(1)', ['total'], [['4']]],
  ])('%s', async (sql, columnNames, rows) => {
    expect(await getResult(sql)).toMatchObject({ kind: 'rows', columnNames, rows, cap: null });
  });

  test('every bare SELECT of the corpus runs on Free', async () => {
    const results = [];
    for (const { id, sql } of statementCases.filter(({ isBareSelect }) => isBareSelect)) {
      results.push({ id, ...(await getResult(sql, { limits: FREE_LIMITS })) });
    }

    expect(results.filter((result) => result.kind !== 'rows' || result.rows.length > 200)).toEqual([]);
  });
});

describe('caps', () => {
  test.each([
    ['select * from users; -- all', FREE_LIMITS, 200, 'addedLimit', null],
    ['select * from users limit 100000', FREE_LIMITS, 200, 'rowCount', null],
    ['select * from users limit 200', FREE_LIMITS, 200, null, 200],
    ['update users set active = true returning id', FREE_LIMITS, 200, 'rowCount', 300],
    ['select a.id from users a, users b, users c, users d', PAID_LIMITS, 1000, 'rowCount', null],
    ['select generate_series(1, 1000)', PAID_LIMITS, 1000, null, 1000],
    ["select repeat('x', 30000) from users", PAID_LIMITS, 3, 'byteCount', 300],
    ["select repeat('x', 200000)", PAID_LIMITS, 0, 'byteCount', 1],
  ])('%s', async (sql, limits, length, cap, totalRowCount) => {
    expect(await getResult(sql, { limits })).toMatchObject({
      rows: Array(length).fill(expect.any(Array)),
      cap,
      totalRowCount,
    });
  });

  test.each([
    'select write_log(n) from generate_series(1, 1500) n',
    'insert into logs select generate_series(1, 1500) returning id',
  ])('the cap does not cut short %s', async (sql) => {
    await executeText(sql);

    expect(await countRows('logs')).toBe(1503);
  });
});

describe('writes', () => {
  test.each([
    ['update logs set id = id where id < 3', 2],
    ['delete from logs where false', 0],
    ['insert into users (id) values (1) on conflict do nothing', 0],
    ['merge into logs using users on logs.id = users.id when matched then delete', 3],
    ['begin; select 1; delete from logs; commit;', 3],
  ])('%s affects %i rows', async (sql, rowCount) => {
    expect(await getResult(sql)).toEqual({ kind: 'affectedCount', rowCount });
  });

  test.each([
    'create index concurrently on logs (id);',
    'vacuum logs -- note',
    'select * from users; create table created_after_select ()',
    'do $$ begin insert into logs values (9); commit; end $$',
    'commit',
  ])('%s is done', async (sql) => {
    expect(await getResult(sql)).toEqual({ kind: 'done', isRolledBack: false });
  });

  test('SELECT INTO copies every row on Free', async () => {
    await executeText('select * into users_backup from users', { limits: FREE_LIMITS });

    expect(await countRows('users_backup')).toBe(300);
  });

  test.each([
    ['insert into logs values (4)', 4],
    ['begin; delete from logs; rollback', 3],
    ['insert into logs values (4); begin; delete from logs; rollback', 4],
    ['begin; insert into logs values (4); savepoint a; delete from logs; rollback to a; commit', 4],
    ['delete from logs; select 1 / 0', 3],
  ])('%s leaves %i rows', async (sql, expectedCount) => {
    await executeText(sql);

    expect(await countRows('logs')).toBe(expectedCount);
  });
});

describe('errors', () => {
  // The brackets mark the expected range.
  test.each([
    'select [nope] from users',
    "select '😀😀😀',\n'😀', [nope]\nfrom users",
    '-- note\nselect 1;\n\nselect * from [nope]; select 2',
    'update logs set [nope] = 1 where true',
    'select * [form] users',
    "select * from users where id = ['one']",
    'create table broken (id [nope])',
    'explain select [nope] from users',
    'do $$ begin delete from [nope]; end $$',
    'select 1[)] as a, (select 2',
    'select * from users where[]',
    'create index concurrently on[]',
  ])('locates %j', async (markedSql) => {
    const errorRange = { start: markedSql.indexOf('['), end: markedSql.indexOf(']') - 1 };

    expect(await executeText(markedSql.replace(/[[\]]/g, ''))).toMatchObject({ errorRange });
  });

  test('an incomplete statement does not name generated SQL', async () => {
    expect(await getResult('select * from')).toMatchObject({ message: 'syntax error at end of input' });
  });

  test('VACUUM in a script says how to run it', async () => {
    expect(await getResult('select 1; vacuum logs')).toMatchObject({ hint: expect.stringContaining('on its own') });
  });

  test.each([
    ['begin; delete from logs; commit; select 1 / 0', true],
    ['call commit_log(0)', true],
    ['begin; delete from logs; select 1 / 0; commit', false],
    ['call missing_procedure()', false],
  ])('after %s, isOutcomeUnknown is %s', async (sql, isOutcomeUnknown) => {
    expect(await executeText(sql)).toMatchObject({ status: 'failed', isOutcomeUnknown });
  });
});

describe('dry run', () => {
  const script = 'insert into logs values (4); delete from logs returning id; select * from users; drop table logs';

  test("reports each statement's count", async () => {
    expect(await getResult(script, { isDryRun: true })).toMatchObject({
      effects: [
        { kind: 'affected', rowCount: 1 },
        { kind: 'affected', rowCount: 4 },
        { kind: 'returned', rowCount: 300 },
        { kind: 'uncounted' },
      ],
    });
  });

  test.each([script, 'delete from logs; commit', 'call commit_log(1)'])('changes nothing with %s', async (sql) => {
    await executeText(sql, { isDryRun: true });

    expect(await countRows('logs')).toBe(3);
  });

  test('reports a deferred constraint that the commit would violate', async () => {
    expect(await getResult('insert into deferred_keys values (1), (1)', { isDryRun: true })).toMatchObject({
      sqlState: '23505',
    });
  });
});

test('the completion catalog lists tables and views with their columns', async () => {
  expect(await readCompletionCatalog(executeSql)).toEqual(
    expect.arrayContaining([
      { schema: 'public', name: 'Order Items', columnNames: ['quantity'] },
      { schema: 'public', name: 'active_users', columnNames: ['id'] },
    ]),
  );
});
