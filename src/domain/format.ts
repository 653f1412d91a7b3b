import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const BYTES_PER_KB = 2 ** 10;
export const BYTES_PER_MB = 2 ** 20;
export const BYTES_PER_GB = 2 ** 30;

const BYTE_UNITS = [
  { name: 'TB', byteCount: 2 ** 40 },
  { name: 'GB', byteCount: BYTES_PER_GB },
  { name: 'MB', byteCount: BYTES_PER_MB },
  { name: 'KB', byteCount: BYTES_PER_KB },
];

const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Returns for example "1 row" or "48,213 rows". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatBytes(byteCount: number): string {
  const unit = BYTE_UNITS.find((candidate) => byteCount >= candidate.byteCount);
  if (unit === undefined) {
    return `${byteCount} B`;
  }
  const value = byteCount / unit.byteCount;
  return `${formatNumber(value < 10 ? value : Math.round(value))} ${unit.name}`;
}

/** Formats `ratio` (0 to 1) with up to two decimals. A positive ratio is never shown as 0%. */
export function formatPercentage(ratio: number): string {
  return ratio > 0 && ratio < 0.0001 ? '<0.01%' : `${Number((ratio * 100).toFixed(2))}%`;
}

export function formatDuration(durationMs: number): string {
  return durationMs < 1000 ? `${Math.round(durationMs)} ms` : `${formatNumber(durationMs / 1000)} s`;
}

/** Returns for example "6 Jan", with the year if it differs from that of `nowMs`. */
export function formatDate(timeMs: number, nowMs: number): string {
  return format(timeMs, isSameYear(timeMs, nowMs) ? 'd MMM' : 'd MMM yyyy');
}

export function formatDateTime(timeMs: number, nowMs: number): string {
  return `${formatDate(timeMs, nowMs)}, ${format(timeMs, 'HH:mm')}`;
}

export function formatRelativeTime(timeMs: number, nowMs: number): string {
  const minuteCount = Math.floor((nowMs - timeMs) / 60_000);
  if (minuteCount < 1) {
    return 'now';
  }
  if (minuteCount < 60) {
    return `${minuteCount} min ago`;
  }
  const hourCount = Math.floor(minuteCount / 60);
  return hourCount < 24 ? `${hourCount} h ago` : formatDate(timeMs, nowMs);
}

/** Joins the non-empty `parts` with " · ". */
export function joinMetadata(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
