import type { Severity } from '@/domain/audit';
import type { Tone } from '@/ui/tokens';

export const SEVERITY_TONES: Record<Severity, Tone> = { high: 'danger', medium: 'warning', low: 'neutral' };
