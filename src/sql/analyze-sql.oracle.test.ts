import fc from 'fast-check';
import { loadModule, parseSync } from 'libpg-query';

import { analyzeSql } from './analyze-sql';

type ParseNode = { [key: string]: ParseNode | undefined };
type TextArbitrary = fc.Arbitrary<string>;

const PROPERTY_OPTIONS = { seed: 4, numRuns: 1500 };

const separator = fc.constantFrom(' ', ' ', ' ', '\n', '\r\n', '\t', '/* ; /* where */ drop */', " -- it's; limit 1\n");

/** A template tag. Each space of the template becomes whitespace or a comment. */
function generateSql(literals: TemplateStringsArray, ...operands: TextArbitrary[]): TextArbitrary {
  return fc
    .tuple(separator, ...operands)
    .map(([space, ...values]) =>
      literals.map((literal, index) => literal.replaceAll(' ', space) + (values[index] ?? '')).join(''),
    );
}

const makeOptional = (arbitrary: TextArbitrary) => fc.oneof(fc.constant(''), arbitrary);
const content = fc.string({
  unit: fc.constantFrom("'", '"', '\\', ';', '$', '--', '/*', '(', ')', ' where ', ' drop ', '😀', '\n'),
  maxLength: 5,
});
const name = fc.oneof(
  fc.constantFrom('logs', 'drop', 'delete', 'update', 'truncate', 'a$b$', 'é', 'type', 'atomic'),
  content.map((text) => `"x${text.replaceAll('"', '""')}"`),
);
const value = fc.oneof(
  name,
  fc.constantFrom(
    '1',
    '1.',
    '.5e3',
    't.where',
    't.limit',
    't.into',
    't.as',
    'substring(delete from 1)',
    '(select 1 where true limit 1)',
    'count(*) filter (where true)',
  ),
  content.map((text) => `'${text.replaceAll("'", "''")}'`),
  content.map((text) => `E'${text.replace(/['\\]/g, '\\$&')}'`),
  content.map((text) => `$tag$${text}$tag$`),
);
const target = generateSql`${value}${fc.constantFrom('', ' as limit', ' as where', ' as into', ' as as')}`;
const where = makeOptional(generateSql` where ${value} = ${value}`);
const limit = fc.constantFrom('', '', ' limit 1', ' offset 1', ' fetch first 2 rows only', ' for update');
const select = generateSql`select ${target} from ${name}${where}`;
const query = fc.oneof(
  generateSql`${select}${limit}`,
  generateSql`((${select}${limit})) order by 1`,
  generateSql`(${select}${limit}) union (${select}${limit})${limit}`,
  generateSql`values (${value})${limit}`,
  generateSql`table ${name}${limit}`,
);
const returning = makeOptional(generateSql` returning ${target}`);
const write = fc.oneof(
  generateSql`delete from ${name}${where}${returning}`,
  generateSql`update ${name} set ${name} = ${value}${where}${returning}`,
  generateSql`insert into ${name} values (${value}) on conflict (id) do update set id = ${value}${returning}`,
);
const command = fc.oneof(query, write);
const statement = fc.oneof(
  command,
  generateSql`with ${name} as (${command}), ${name} (id) as materialized (${command}) ${command}`,
  generateSql`select ${target} into ${name} from ${name}`,
  generateSql`explain ${fc.constantFrom('', 'analyze ', '(verbose) ', '(costs off, analyze) ')}${write}`,
  generateSql`${fc.constantFrom('drop table', 'truncate', 'vacuum', 'lock')} ${name}`,
  generateSql`alter table ${name} ${fc.oneof(generateSql`add ${name} int`, generateSql`drop ${name}`, generateSql`rename ${name} to ${name}`)}`,
  generateSql`create procedure ${name}() begin atomic ${command}; select case when true then ${name} end; end`,
);
const script = fc.array(generateSql`${statement} ; `, { maxLength: 3 }).map((statements) => statements.join(''));

function containsNode(node: ParseNode | undefined, isMatch: (node: ParseNode) => unknown): boolean {
  return (
    typeof node === 'object' &&
    (Boolean(isMatch(node)) || Object.values(node).some((child) => containsNode(child, isMatch)))
  );
}

function classifyParseTree(root: ParseNode) {
  const isPlanOnly =
    root.ExplainStmt && !containsNode(root.ExplainStmt.options, ({ defname }) => String(defname) === 'analyze');
  const hasDestructiveNode = containsNode(root, (node) => {
    const writeNode = node.DeleteStmt ?? node.UpdateStmt;
    return (
      node.DropStmt ||
      node.TruncateStmt ||
      String(node.subtype) === 'AT_DropColumn' ||
      (writeNode && !writeNode.whereClause)
    );
  });
  const hasWrite = containsNode(
    root,
    (node) => node.intoClause ?? node.InsertStmt ?? node.UpdateStmt ?? node.DeleteStmt,
  );
  return {
    isDestructive: hasDestructiveNode && !isPlanOnly && !root.CreateFunctionStmt,
    isBareSelect: root.SelectStmt !== undefined && !hasWrite,
    hasTopLevelLimit: root.SelectStmt?.limitCount !== undefined,
  };
}

beforeAll(() => loadModule());

test("splits and classifies generated scripts as PostgreSQL's parser does", () => {
  fc.assert(
    fc.property(script, (sql) => {
      const parsedStatements: { stmt: ParseNode }[] = JSON.parse(JSON.stringify(parseSync(`${sql};`).stmts ?? []));

      expect(analyzeSql(sql).statements).toMatchObject(parsedStatements.map(({ stmt }) => classifyParseTree(stmt)));
    }),
    PROPERTY_OPTIONS,
  );
});
