import { quoteLiteral } from '@/sql/quote';

export const ANON_CLAIMS_LITERAL = quoteLiteral(JSON.stringify({ iss: 'supabase', role: 'anon' }));

// The patterns of this file match text that PostgreSQL deparsed, whose case, spacing and parentheses are fixed.
const STRING_PATTERN = /'(?:[^']|'')*'/;
const IDENTIFIER_PATTERN = /"(?:[^"]|"")*"|[\w.$]+/;

/** What each way of identifying the caller yields for `anon`. The first match applies. */
const ANON_VALUES: [pattern: RegExp, valueSql: string][] = [
  [/auth\.uid\(\)/, 'NULL::uuid'],
  [/auth\.email\(\)/, 'NULL::text'],
  [/auth\.role\(\)/, `'anon'::text`],
  [/auth\.jwt\(\)/, `${ANON_CLAIMS_LITERAL}::jsonb`],
  [/CURRENT_USER|CURRENT_ROLE|USER/, `'anon'::name`],
  [/current_setting\('request\.jwt\.claims'::text(?:, \w+)?\)/, `${ANON_CLAIMS_LITERAL}::text`],
  [/current_setting\('(?:request\.jwt\.claim\.)?role'::text(?:, \w+)?\)/, `'anon'::text`],
  [/current_setting\('request\.jwt\.claim\.(?:sub|email)'::text(?:, \w+)?\)/, 'NULL::text'],
];

// PostgreSQL takes the longest alternative, so a call in ANON_VALUES is one token.
const TOKEN_PATTERN = [...ANON_VALUES.map(([pattern]) => pattern), STRING_PATTERN, IDENTIFIER_PATTERN, /./]
  .map((pattern) => pattern.source)
  .join('|');

const ALIAS_PATTERN = ` AS (?:${IDENTIFIER_PATTERN.source})$`;
// Only pg_catalog is on the search path, so any other function has a qualified name.
const OPAQUE_CALL_PATTERN = /\.(?:"(?:[^"]|"")*"|[\w$]+)\(|current_setting\(|USER|CURRENT_ROLE/.source;
// The planner does not fold a test for NULL among values. It is false or NULL, so adding AND NULL keeps its value.
const NULL_IN_SUBQUERY_PATTERN = /^[( ]+NULL::\w+\)+(?:::\w+\)*)? IN $/.source;
const NULL_IN_ARRAY_PATTERN = /\((NULL::[\w. ]+ = ANY \(|\w+ @> '\{NULL\}')/.source;

const ANON_VALUE_CASES = ANON_VALUES.map(
  ([pattern, valueSql]) =>
    `when token ~ ${quoteLiteral(`^(?:${pattern.source})$`)} then ${quoteLiteral(`(${valueSql})`)}`,
).join('\n');

/**
 * Rewrites the subquery `group_sql`, which follows `folded_sql`, if it is a bare value or has no rows.
 * The planner leaves both kinds to execution, where they would hide a constant result.
 */
const FOLD_SUBQUERY = `
if strpos(group_sql, chr(10)) = 0 and folded_sql !~ '(EXISTS |ANY |ALL |ARRAY|FROM |JOIN |LATERAL )$' then
  -- FROM and every later clause would start a new line.
  group_sql := regexp_replace(substr(group_sql, length(' SELECT ')), ${quoteLiteral(ALIAS_PATTERN)}, '');
else
  begin
    execute format('explain (format json) select exists (%s) from %s', group_sql, source.row_source) into plan;
  exception when undefined_table then
    -- It refers to an enclosing subquery, and is planned as a part of that.
    plan := null;
  end;
  if plan #>> '{0,Plan,Plans,0,One-Time Filter}' = 'false' then
    if folded_sql ~ 'EXISTS $' then
      folded_sql := left(folded_sql, -length('EXISTS '));
      group_sql := 'false';
    elsif folded_sql ~ ' (IN|ANY) $' then
      folded_sql := format('%s(%s) AND ', folded_sql, group_sql);
      group_sql := 'false';
    elsif folded_sql !~ '(ALL |ARRAY|FROM |JOIN |LATERAL )$' then
      group_sql := 'NULL';
    end if;
  elsif folded_sql ~ ${quoteLiteral(NULL_IN_SUBQUERY_PATTERN)} then
    folded_sql := format('%s(%s) AND ', folded_sql, group_sql);
    group_sql := 'NULL';
  elsif starts_with(group_sql, ' SELECT count(*) AS count')
    and group_sql !~ 'GROUP BY|HAVING'
    and plan #>> '{0,Plan,Plans,0,Plans,0,One-Time Filter}' = 'false'
  then
    group_sql := '0';
  end if;
end if;`;

/** Builds `folded_sql` from `source.expression`, innermost parentheses first. */
const FOLD_EXPRESSION = `
folded_sql := '';
prefix_stack := '{}';
for token in select (regexp_matches(source.expression, ${quoteLiteral(TOKEN_PATTERN)}, 'g'))[1] loop
  if token = '(' then
    prefix_stack := array_prepend(folded_sql, prefix_stack);
    folded_sql := '';
  elsif token = ')' then
    group_sql := folded_sql;
    folded_sql := prefix_stack[1];
    prefix_stack := prefix_stack[2:];
    if folded_sql ~ ' = ANY $' and group_sql like 'ARRAY( SELECT %)' then
      folded_sql := left(folded_sql, -length('= ANY ')) || 'IN ';
      group_sql := left(right(group_sql, -length('ARRAY(')), -1);
    end if;
    if group_sql ~ '^ SELECT[[:space:]]' then
      ${FOLD_SUBQUERY}
    end if;
    folded_sql := format('%s(%s)', folded_sql, group_sql);
  elsif source.is_anon then
    folded_sql := folded_sql || case ${ANON_VALUE_CASES} else token end;
  else
    folded_sql := folded_sql || token;
  end if;
end loop;`;

const PLAN_EXPRESSION = `
execute format('explain (format json) select from %s where (%s)', source.row_source, folded_sql) into plan;
row_filter := plan #>> '{0,Plan,Filter}';`;

/**
 * A PL/pgSQL block that plans each distinct expression of `policies`, as written and for `anon`, and appends
 * `{ expression, is_anon, decision }` to `decisions`.
 */
export const COLLECT_DECISIONS = `
declare
  source record;
  token text;
  prefix_stack text[];
  group_sql text;
  folded_sql text;
  plan jsonb;
  row_filter text;
  decision text;
begin
  for source in
    select
      expression,
      is_anon,
      format('unnest(null::%I.%I[]) as %2$I', schemaname, tablename) as row_source
    from (
      select distinct on (expression) expression, schemaname, tablename
      from unnest(policies), lateral (values (qual), (with_check)) as clause (expression)
      where expression is not null
    ) as distinct_expression
    cross join (values (false), (true)) as caller (is_anon)
  loop
    begin
      -- Planning can execute the user's functions.
      set local transaction_read_only = on;
      ${FOLD_EXPRESSION}
      ${PLAN_EXPRESSION}
      if row_filter ~ ${quoteLiteral(NULL_IN_ARRAY_PATTERN)} and plan #> '{0,Plan,Plans}' is null then
        folded_sql := regexp_replace(row_filter, ${quoteLiteral(NULL_IN_ARRAY_PATTERN)}, ${quoteLiteral('(NULL AND \\1')}, 'g');
        ${PLAN_EXPRESSION}
      end if;
      decision := case
        when plan #>> '{0,Plan,One-Time Filter}' = 'false' then 'never'
        when plan #> '{0,Plan,Plans}' is not null then 'undetermined'
        when row_filter is null then 'always'
        when regexp_replace(row_filter, ${quoteLiteral(STRING_PATTERN.source)}, '', 'g')
          ~ ${quoteLiteral(OPAQUE_CALL_PATTERN)} then 'undetermined'
        else 'conditional'
      end;
    exception when others or assert_failure then
      decision := 'undetermined';
    end;
    decisions := array_append(
      decisions,
      jsonb_build_object('expression', source.expression, 'is_anon', source.is_anon, 'decision', decision)
    );
  end loop;
end;`;
