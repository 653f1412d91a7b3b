import { capitalizeText } from '@/domain/format';

import { COMMANDS, type Command, type Policy, type Role } from './catalog';

const COMMAND_VERBS: Record<Command, string> = { select: 'read', insert: 'add', update: 'update', delete: 'delete' };

/** Returns for example "a, b and c", without duplicates. */
export function joinWords(words: string[]): string {
  const distinctWords = [...new Set(words)];
  return [distinctWords.slice(0, -1).join(', '), distinctWords.at(-1)].filter(Boolean).join(' and ');
}

/** Joins the non-empty `sentences`, without duplicates. */
export function joinSentences(...sentences: (string | null | false)[]): string {
  return [...new Set(sentences)].filter(Boolean).join(' ');
}

export function describeApiRole(role: Role): string {
  return role.name === 'anon' ? 'anyone with your public key' : 'any signed-in user';
}

export function describeCommands(commands: Command[]): string {
  return joinWords(commands.map((command) => COMMAND_VERBS[command]));
}

export function formatPolicyName(policy: Policy): string {
  return `“${policy.name}”`;
}

/** Returns the sentence for `commands` that no policy limits. */
export function describeUnfilteredAccess(role: Role, commands: Command[]): string {
  const action =
    commands.length === COMMANDS.length ? 'read and change every row' : `${describeCommands(commands)} any row`;
  return `${capitalizeText(describeApiRole(role))} can ${action}.`;
}
