export const SEVERITIES = ['high', 'medium', 'low'] as const;

export type Severity = (typeof SEVERITIES)[number];

export const FINDING_TITLES = {
  RLS_DISABLED: 'No row-level security',
  NO_POLICIES: 'No policies',
  PERMISSIVE_TRUE: 'Write policy is always true',
  ANON_WRITE: 'Write policy covers signed-out visitors',
};

/** A relation has at most one finding per code. Its fix covers every policy involved. */
export type AuditFinding = {
  /** The relation's oid and the code. It is safe in a URL and the same in every run. */
  id: string;
  /** `schema.name`, unquoted. */
  table: string;
  severity: Severity;
  code: keyof typeof FINDING_TITLES;
  detail: string;
  /** The CREATE POLICY statement of each policy involved. */
  policyDefinitions: string[];
  fixSql: string;
  /** What `fixSql` blocks, in the user's words. */
  fixEffect: string;
  /** False if the role of the SQL Editor lacks the ownership that `fixSql` requires. */
  canApplyFix: boolean;
  /** False if no API role can make use of the finding. `detail` gives the reason. */
  isReachable: boolean;
  /** True if `anon` can certainly make use of it through the API. */
  isOpenToAnon: boolean;
  isPlatformManaged: boolean;
};

export type AuditReport = {
  /** By severity. Within one, those open to `anon` are first and unreachable ones last. */
  findings: AuditFinding[];
  tableCount: number;
  policyCount: number;
};

/** Returns the findings of the headline counts, which exclude what the platform manages. */
export function listUserFindings(report: AuditReport, severity?: Severity): AuditFinding[] {
  return report.findings.filter(
    (finding) => !finding.isPlatformManaged && (severity === undefined || finding.severity === severity),
  );
}
