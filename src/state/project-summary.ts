import { skipToken, useQuery, type QueryClient, type QueryKey } from '@tanstack/react-query';

/** What a project's tools have found since launch. Project Home shows it without sending a request. */
type ProjectSummary = { bucketCount?: number; highFindingCount?: number; healthGrade?: string };

function getSummaryQueryKey(projectRef: string): QueryKey {
  return [projectRef, 'summary'];
}

export function useProjectSummary(projectRef: string): ProjectSummary {
  return (
    useQuery<ProjectSummary>({ queryKey: getSummaryQueryKey(projectRef), queryFn: skipToken, gcTime: Infinity }).data ??
    {}
  );
}

export function updateProjectSummary(queryClient: QueryClient, projectRef: string, update: ProjectSummary): void {
  queryClient.setQueryData<ProjectSummary>(getSummaryQueryKey(projectRef), (summary) => ({ ...summary, ...update }));
}
