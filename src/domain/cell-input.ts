import { formatNumber } from './format';
import { getLocalDate } from './quota';
import type { ColumnKind, TableColumn } from './table';
import { MAX_VALUE_LENGTH } from './table-row';

type ParsedInput = { value: string } | { errorText: string };

const DECIMAL_PATTERN = /^([+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?|nan|[+-]?inf(inity)?)$/i;
const AMBIGUOUS_COMMA_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const COMMA_GROUPS_PATTERN = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const POINT_GROUPS_PATTERN = /^[+-]?[1-9]\d{0,2}(\.\d{3})+,\d+$/;
// With the u flag, a surrogate matches only if it is unpaired.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

/** Returns the text to send for `input`. Digits never pass through a number, and PostgreSQL checks the rest. */
export function parseCellInput(kind: ColumnKind, input: string): ParsedInput {
  if (input.length > MAX_VALUE_LENGTH) {
    return { errorText: `A value can have at most ${formatNumber(MAX_VALUE_LENGTH)} characters.` };
  }
  if (UNSTORABLE_CHARACTER_PATTERN.test(input)) {
    return { errorText: 'This text has a NUL or a broken character, which PostgreSQL cannot store.' };
  }
  if (kind === 'text' || kind === 'enum' || kind === 'other') {
    return { value: input };
  }
  const trimmedInput = input.trim();
  if (trimmedInput === '') {
    return { errorText: 'Enter a value.' };
  }
  if (kind === 'integer' || kind === 'decimal') {
    const numberText = trimmedInput.replace(/^[−–]/, '-');
    return kind === 'integer' ? parseInteger(numberText) : parseDecimal(numberText);
  }
  return kind === 'json' ? validateJson(input) : { value: trimmedInput };
}

function parseInteger(text: string): ParsedInput {
  return /^[+-]?\d+$/.test(text) ? { value: text } : { errorText: 'Enter a whole number, without separators.' };
}

function parseDecimal(text: string): ParsedInput {
  if (AMBIGUOUS_COMMA_PATTERN.test(text)) {
    return { errorText: `The comma is ambiguous. Enter ${text.replace(',', '')} or ${text.replace(',', '.')}.` };
  }
  if (COMMA_GROUPS_PATTERN.test(text)) {
    return { value: text.replaceAll(',', '') };
  }
  const ungroupedText = POINT_GROUPS_PATTERN.test(text) ? text.replaceAll('.', '') : text;
  const value = ungroupedText.replace(',', '.');
  return DECIMAL_PATTERN.test(value) ? { value } : { errorText: 'Enter a number, such as -12.5.' };
}

function validateJson(text: string): ParsedInput {
  try {
    // The result is discarded, because it has rounded numbers.
    JSON.parse(text);
    return { value: text };
  } catch {
    const advice = /[“”„]/.test(text) ? 'Replace the curly quotes with ".' : 'Check its quotes, commas and brackets.';
    return { errorText: `This is not valid JSON. ${advice}` };
  }
}

/** Returns the values to pick from, or null if the column takes typed input. */
export function listChoices(column: TableColumn): readonly string[] | null {
  if (column.kind === 'boolean') {
    return ['true', 'false'];
  }
  return column.kind === 'enum' ? column.enumLabels : null;
}

export function isTemporalKind(kind: ColumnKind): boolean {
  return kind === 'date' || kind === 'timestamp' || kind === 'timestamptz';
}

/** Returns `timeMs` as input for a temporal column: the device's date, or a timestamp in UTC. */
export function formatTimeInput(kind: ColumnKind, timeMs: number): string {
  if (kind === 'date') {
    return getLocalDate(timeMs);
  }
  const zoneSuffix = kind === 'timestamptz' ? '+00' : '';
  return new Date(timeMs).toISOString().replace('T', ' ').replace('Z', zoneSuffix);
}
