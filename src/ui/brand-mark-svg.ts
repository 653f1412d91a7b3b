import { BRAND_COLORS } from './tokens';

/** The rows of the mark as SVG elements in a 64 by 64 view box. */
export function buildMarkRows(rowColor = BRAND_COLORS.row, highlightColor = BRAND_COLORS.highlight): string {
  return `
    <rect x="14" y="16" width="36" height="7" rx="3.5" fill="${rowColor}" />
    <rect x="14" y="28.5" width="24" height="7" rx="3.5" fill="${highlightColor}" />
    <circle cx="46" cy="32" r="4.5" fill="${highlightColor}" />
    <rect x="14" y="41" width="36" height="7" rx="3.5" fill="${rowColor}" />`;
}

export const BRAND_MARK_SVG = `<svg viewBox="0 0 64 64"><rect width="64" height="64" rx="15" fill="${BRAND_COLORS.background}" />${buildMarkRows()}</svg>`;
