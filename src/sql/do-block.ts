import { findValueIndex, getValue } from './commands';
import { tokenizeSql, type Token } from './lexer';
import { splitStatements } from './split-statements';
import { readIdentifier, readLiteral } from './token-text';

/** The PL/pgSQL source of a DO statement, and its commands without the control structures around them. */
export type DoBlock = { body: string; commands: Token[][] };

const BLOCK_KEYWORDS = ['declare', 'begin', 'exception', 'else', 'loop'];
const CONDITION_KEYWORDS = ['if', 'elsif', 'elseif', 'case', 'when'];
const SYMBOLS_AFTER_ASSIGNMENT_TARGET = [':', '=', '.', '['];
/** `<<name>>` */
const LABEL_TOKEN_COUNT = 5;
/** `#variable_conflict use_column` */
const OPTION_TOKEN_COUNT = 3;
const FORMAT_SPECIFIER_PATTERN = /%(?:\d+\$)?([IL%]?)/g;
const FORMAT_PLACEHOLDERS: Record<string, string> = { I: '"name"', L: 'null', '%': '%' };

/** Returns null if the body of the DO `statement` is in another language or cannot be decoded. */
export function parseDoBlock(text: string, statement: readonly Token[]): DoBlock | null {
  const operands = statement.slice(1);
  const [, languageToken] = operands.splice(findValueIndex(operands, ['language'], 0), 2);
  const language = languageToken
    ? (readIdentifier(text, languageToken) ?? readLiteral(text, languageToken))
    : 'plpgsql';
  const body = language === 'plpgsql' ? readAdjacentLiterals(text, operands) : null;
  return body === null ? null : { body, commands: extractCommands(body) };
}

/**
 * Returns the SQL that the PL/pgSQL EXECUTE `command` runs, as far as it is constant.
 * `isComplete` is false if text that is computed at run time can add more than a name or a value.
 */
export function readDynamicSql(text: string, command: readonly Token[]): { sql: string; isComplete: boolean } {
  const expression = command.slice(1, findValueIndex(command, ['into', 'using'], 1));
  const constantSql = readAdjacentLiterals(
    text,
    expression.filter(({ value }) => value !== '|'),
  );
  if (constantSql !== null) {
    return { sql: constantSql, isComplete: true };
  }
  const isFormatCall =
    getValue(expression, 0) === 'format' &&
    [',', ')'].includes(getValue(expression, 3)) &&
    findValueIndex(expression, [')'], 1) === expression.length - 1;
  const template = isFormatCall ? readLiteral(text, expression[2]) : null;
  if (template === null) {
    return { sql: '', isComplete: false };
  }
  return {
    sql: template.replace(FORMAT_SPECIFIER_PATTERN, (_, type: string) => FORMAT_PLACEHOLDERS[type] ?? ''),
    isComplete: [...template.matchAll(FORMAT_SPECIFIER_PATTERN)].every(([, type]) => type !== ''),
  };
}

function readAdjacentLiterals(text: string, tokens: readonly Token[]): string | null {
  const values = tokens.map((token) => readLiteral(text, token));
  return values.length === 0 || values.includes(null) ? null : values.join('');
}

function extractCommands(body: string): Token[][] {
  const commands: Token[][] = [];
  let isInDeclarations = false;
  for (const tokens of splitStatements(tokenizeSql(body))) {
    let index = 0;
    while (index < tokens.length) {
      const value = getValue(tokens, index);
      if (value === '<' || value === '#') {
        index += value === '<' ? LABEL_TOKEN_COUNT : OPTION_TOKEN_COUNT;
      } else if (BLOCK_KEYWORDS.includes(value)) {
        isInDeclarations = value === 'declare';
        index += 1;
      } else if (CONDITION_KEYWORDS.includes(value)) {
        index = findValueIndex(tokens, ['then'], index) + 1;
      } else if (value === 'while' || value === 'foreach') {
        index = findValueIndex(tokens, ['loop'], index);
      } else if (value === 'for') {
        const queryIndex = findValueIndex(tokens, ['in'], index) + 1;
        index = findValueIndex(tokens, ['loop'], queryIndex);
        commands.push(tokens.slice(queryIndex, index));
      } else if (SYMBOLS_AFTER_ASSIGNMENT_TARGET.includes(getValue(tokens, index + 1))) {
        break;
      } else {
        // A declaration or an OPEN holds a command only as the query of a cursor.
        const startsWithName = isInDeclarations || value === 'open';
        commands.push(tokens.slice(startsWithName ? findValueIndex(tokens, ['for', 'is'], index) + 1 : index));
        break;
      }
    }
  }
  return commands;
}
