import { formatNumber } from '@/domain/format';
import type { DestructiveReason } from '@/sql/destructive-reason';
import { REDACTED_PASSWORD } from '@/sql/redact-passwords';
import { MAX_SQL_LENGTH, type DryRunObstacle, type SqlProblem } from '@/sql/validate-sql';

export const SQL_PROBLEM_TEXTS: Record<SqlProblem['kind'], { title: string; detail: string }> = {
  empty: { title: 'Nothing to run', detail: 'Write a statement first.' },
  tooLong: {
    title: 'This text is too long',
    detail: `The editor runs and keeps up to ${formatNumber(MAX_SQL_LENGTH)} characters.`,
  },
  nulCharacter: { title: 'The text has a NUL character', detail: 'PostgreSQL cannot read it. Copy the SQL again.' },
  typography: {
    title: 'Smart punctuation found',
    detail: 'PostgreSQL needs plain quotes, dashes and spaces. Nothing was run.',
  },
  redactedPassword: {
    title: 'Type the password again',
    detail: `Passwords are not kept on this phone. Replace ${REDACTED_PASSWORD} to run this.`,
  },
  unterminated: { title: 'A quote or comment is not closed', detail: 'Close the marked text. Nothing was run.' },
  openTransaction: {
    title: 'BEGIN has no COMMIT',
    detail: 'Supabase would report success and then roll back. End with COMMIT or ROLLBACK.',
  },
};

export const DRY_RUN_OBSTACLE_TEXTS: Record<DryRunObstacle, string> = {
  transactionControl: 'Dry run is not available for SQL that begins or ends its own transaction.',
  selectInto: 'Dry run is not available for SELECT INTO. Use CREATE TABLE … AS instead.',
  refusesTransaction:
    'Dry run is not available for statements that can commit by themselves, like VACUUM, CALL or CONCURRENTLY.',
};

export const DRY_RUN_CAVEAT =
  'A dry run takes real locks, and its rollback cannot undo used sequence values or calls to outside services.';

export const DESTRUCTIVE_REASON_TEXTS: Record<DestructiveReason, string> = {
  drop: 'DROP removes it permanently',
  truncate: 'TRUNCATE deletes every row',
  deleteWithoutWhere: 'DELETE without WHERE deletes every row',
  updateWithoutWhere: 'UPDATE without WHERE changes every row',
  dynamicSql: 'This block runs SQL that cannot be checked in advance',
};
