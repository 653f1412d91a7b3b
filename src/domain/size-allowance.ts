import { BYTES_PER_GB, BYTES_PER_MB } from './format';

const FREE_ALLOWANCE_MB = 500;
const DEFAULT_DISK_SIZE_GB = 8;

/** An unknown `plan` counts as unpaid. */
export function isPaidPlan(plan: string | null | undefined): boolean {
  return (plan ?? 'free') !== 'free';
}

/** Returns the database size that `plan` includes. `diskSizeGb` is null if the disk could not be read. */
export function getSizeAllowanceBytes(plan: string | null, diskSizeGb: number | null): number {
  return isPaidPlan(plan) ? (diskSizeGb ?? DEFAULT_DISK_SIZE_GB) * BYTES_PER_GB : FREE_ALLOWANCE_MB * BYTES_PER_MB;
}
