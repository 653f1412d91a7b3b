import { router } from 'expo-router';

/** Opens the result of the latest run on `projectRef` on a screen of its own. */
export function openFullResult(projectRef: string): void {
  router.navigate({ pathname: '/sql-result', params: { projectRef } });
}
