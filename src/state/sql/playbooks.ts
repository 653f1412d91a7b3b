import type { Playbook, PlaybookInput } from '@/domain/playbook';

import type { AppRuntime } from '../app-runtime';

/** Updates `playbook`, or creates one if it is undefined. */
export function savePlaybook(
  { services, stores }: AppRuntime,
  input: PlaybookInput,
  playbook?: Playbook,
): Promise<void> {
  const now = new Date(services.clock.getTime()).toISOString();
  return stores.playbooks.saveRecord({
    id: services.createId(),
    createdAt: now,
    ...playbook,
    ...input,
    updatedAt: now,
  });
}

/** Sets the last-run time of the playbooks whose text is `sql`. A script that was edited after loading is another one. */
export async function recordPlaybookRun({ services, stores: { playbooks } }: AppRuntime, sql: string): Promise<void> {
  const lastRunAt = new Date(services.clock.getTime()).toISOString();
  await playbooks.loadRecords();
  const matches = playbooks.getState().records.filter((playbook) => playbook.sql.trim() === sql.trim());
  await Promise.all(matches.map((playbook) => playbooks.saveRecord({ ...playbook, lastRunAt })));
}
