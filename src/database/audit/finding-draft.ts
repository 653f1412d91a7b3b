import type { AuditFinding } from '@/domain/audit';

import type { Policy } from './catalog';

export type Fix = { statements: string[]; effect: string; canApply: boolean };

/** What a check reports about a relation. `runAudit` adds the fields that depend only on the relation. */
export type FindingDraft = Pick<AuditFinding, 'code' | 'severity' | 'detail' | 'isReachable' | 'isOpenToAnon'> & {
  policies: Policy[];
  fix: Fix;
};
