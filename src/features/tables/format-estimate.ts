import { formatCount } from '@/domain/format';

const SIGNIFICANT_DIGIT_COUNT = 3;

/** Returns for example "~48,200 rows", or undefined if PostgreSQL has no estimate. */
export function formatRowEstimate(estRows: number | null): string | undefined {
  if (estRows === null) {
    return undefined;
  }
  return `~${formatCount(Number(estRows.toPrecision(SIGNIFICANT_DIGIT_COUNT)), 'row')}`;
}
