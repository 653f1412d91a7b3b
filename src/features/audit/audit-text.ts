import { format } from 'date-fns/format';

import { listUserFindings, SEVERITIES, type AuditFinding, type Severity } from '@/domain/audit';
import { capitalizeText, formatCount, formatNumber, joinMetadata } from '@/domain/format';

import type { ProjectAudit } from './use-audit';

export const PLATFORM_GROUP_TITLE = 'Managed by Supabase';
export const AUDIT_SCOPE_TEXT =
  'Read policies are taken as intended. Functions, triggers and public buckets are not checked.';
export const INCOMPLETE_AUDIT_TEXT =
  'The schemas that your API exposes could not be read. All of your own schemas were checked as if exposed, so some findings may not apply and others may be missing.';

export function isAuditClean(audit: ProjectAudit): boolean {
  return audit.schemaFailure === null && listUserFindings(audit).length === 0;
}

export function getAuditHeadline(audit: ProjectAudit): string {
  if (audit.schemaFailure !== null) {
    return 'Audit incomplete';
  }
  const findings = listUserFindings(audit);
  const openTables = new Set(findings.filter((finding) => finding.isOpenToAnon).map((finding) => finding.table));
  if (openTables.size > 0) {
    return `${formatCount(openTables.size, 'table is', 'tables are')} open to anyone`;
  }
  return findings.length > 0 ? `${formatCount(findings.length, 'finding')} to review` : 'No findings in your tables';
}

export function describeCoverage({ tableCount, policyCount }: ProjectAudit): string {
  return `${formatCount(tableCount, 'table')} and ${formatCount(policyCount, 'policy', 'policies')} checked`;
}

export function formatSeverityCount(count: number, severity: Severity): string {
  return `${formatNumber(count)} ${severity}`;
}

/** Returns the text for the share sheet. It has no policy expressions or fixes, whose literals can be secrets. */
export function formatAuditText(projectName: string, audit: ProjectAudit): string {
  const summaryLines = [
    `Rowhelm Security Audit: ${projectName}`,
    joinMetadata(format(audit.completionTimeMs, 'd MMM yyyy, HH:mm O'), describeCoverage(audit)),
    getAuditHeadline(audit),
    joinMetadata(
      ...SEVERITIES.map((severity) => formatSeverityCount(listUserFindings(audit, severity).length, severity)),
    ),
  ];
  return [
    summaryLines.join('\n'),
    audit.schemaFailure !== null && INCOMPLETE_AUDIT_TEXT,
    ...SEVERITIES.map((severity) => formatSection(capitalizeText(severity), listUserFindings(audit, severity))),
    formatSection(
      PLATFORM_GROUP_TITLE,
      audit.findings.filter((finding) => finding.isPlatformManaged),
    ),
    AUDIT_SCOPE_TEXT,
  ]
    .filter(Boolean)
    .join('\n\n');
}

function formatSection(title: string, findings: AuditFinding[]): string | null {
  const lines = findings.map(({ table, code, detail }) => `- ${table} (${code}): ${detail}`);
  return lines.length === 0 ? null : [title, ...lines].join('\n');
}
