export const DEMO_TOKENS = {
  /** Two organizations and seven projects. */
  work: 'sbp_demo_work',
  /** A second account with one project. */
  client: 'sbp_demo_client',
  empty: 'sbp_demo_empty',
  /** Limited to the databases of the work account's first organization. */
  scoped: 'sbp_demo_scoped',
} as const;

export type DemoAccountName = keyof typeof DEMO_TOKENS;

const PROJECT_REF_LENGTH = 20;

/** Returns the ref of the fake project named `projectName`. A ref has only letters, so digits become letters. */
export function getProjectRef(projectName: string): string {
  const letters = projectName
    .toLowerCase()
    .replace(/\d/g, (digit) => 'abcdefghij'.charAt(Number(digit)))
    .replace(/[^a-z]/g, '');
  return letters.padEnd(PROJECT_REF_LENGTH, 'xqzvwk').slice(0, PROJECT_REF_LENGTH);
}
