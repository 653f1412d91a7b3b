import { getValue, hasKeyword, type Level } from './commands';
import { parseDoBlock } from './do-block';
import { isLiteral } from './token-text';

/** `chain` ends a transaction and starts the next; `savepoint` also stands for RELEASE and ROLLBACK TO. */
export type TransactionControl = 'begin' | 'commit' | 'rollback' | 'chain' | 'savepoint';

const NON_TRANSACTIONAL_OBJECT_TYPES = ['database', 'tablespace', 'subscription'];

export function getTransactionControl(topLevel: Level): TransactionControl | null {
  const { tokens } = topLevel;
  const verb = getValue(tokens, 0);
  switch (verb) {
    case 'begin':
    case 'start':
      return 'begin';
    case 'savepoint':
    case 'release':
      return 'savepoint';
    case 'prepare':
      return getValue(tokens, 1) === 'transaction' && isLiteral(tokens[2]) ? 'commit' : null;
    case 'commit':
    case 'end':
    case 'rollback':
    case 'abort':
      if (hasKeyword(topLevel, 'to')) {
        return 'savepoint';
      }
      if (getValue(tokens, tokens.length - 2) === 'and') {
        return 'chain';
      }
      return verb === 'commit' || verb === 'end' ? 'commit' : 'rollback';
    default:
      return null;
  }
}

/** Returns true if the statement fails inside a transaction block, always or for some objects. */
export function canRefuseTransaction(text: string, topLevel: Level): boolean {
  const { tokens } = topLevel;
  const objectType = getValue(tokens, 1);
  switch (getValue(tokens, 0)) {
    case 'vacuum':
    case 'reindex':
    case 'cluster':
    case 'call':
      return true;
    case 'create':
    case 'drop':
      return NON_TRANSACTIONAL_OBJECT_TYPES.includes(objectType) || hasKeyword(topLevel, 'concurrently');
    case 'alter':
      return (
        ['system', 'subscription'].includes(objectType) ||
        hasKeyword(topLevel, objectType === 'database' ? 'tablespace' : 'concurrently')
      );
    case 'discard':
      return objectType === 'all';
    case 'commit':
    case 'rollback':
      return objectType === 'prepared';
    case 'do': {
      const commands = parseDoBlock(text, tokens)?.commands ?? [];
      return commands.some((command) => ['commit', 'rollback', 'call'].includes(getValue(command, 0)));
    }
    default:
      return false;
  }
}

/** Returns whether an explicit transaction is open after a statement with `control`. */
export function isTransactionOpenAfter(wasOpen: boolean, control: TransactionControl | null): boolean {
  return control === 'begin' || (wasOpen && control !== 'commit' && control !== 'rollback');
}
