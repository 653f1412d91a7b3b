import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const MODULES_DIRECTORY = path.join(__dirname, '..', '..', 'modules');
const sourcePaths = readdirSync(MODULES_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter((name) =>
  /\.(kt|swift)$/.test(name),
);

registerDynamicLanguage({ kotlin, swift });

// The parser recovers from a missing token by inserting a node without text.
function listErrorLines(node: SgNode): number[] {
  const isError = node.kind() === 'ERROR' || node.text() === '';
  return isError ? [node.range().start.line + 1] : node.children().flatMap(listErrorLines);
}

test.each(sourcePaths)('%s has no syntax error', (sourcePath) => {
  const source = readFileSync(path.join(MODULES_DIRECTORY, sourcePath), 'utf8');

  expect(listErrorLines(parse(sourcePath.endsWith('.kt') ? 'kotlin' : 'swift', source).root())).toEqual([]);
});

test.each([
  ['kotlin', 'fun getCount(): Int { return listOf(1, 2.size }'],
  ['swift', 'func getCount() -> Int { return [1, 2.count }'],
])('the %s parser reports an unbalanced bracket', (language, source) => {
  expect(listErrorLines(parse(language, source).root())).toContain(1);
});
