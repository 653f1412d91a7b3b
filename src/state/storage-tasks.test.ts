import { setImmediate as flushPromises } from 'node:timers/promises';

import { createStorageTaskQueue, type TaskContext, type TaskDefinition } from './storage-tasks';

const CONFIRMATION = { title: '', subject: '', consequence: '', confirmLabel: '', isDestructive: false };

function createDefinition(fields: Partial<TaskDefinition> = {}): TaskDefinition {
  const runTask = jest.fn(() => new Promise<void>(() => undefined));
  return {
    kind: 'upload',
    projectRef: 'a',
    subject: '',
    totalCount: 1,
    runTask,
    releaseResources: jest.fn(),
    ...fields,
  };
}

function createQueue(...definitions: TaskDefinition[]) {
  const queue = createStorageTaskQueue();
  definitions.forEach(queue.addTask);
  return { ...queue, listStatuses: () => queue.store.getState().tasks.map(({ status }) => status.kind) };
}

test('runs one task of each kind and project at a time', () => {
  const queue = createQueue(
    createDefinition(),
    createDefinition(),
    createDefinition({ kind: 'download' }),
    createDefinition({ projectRef: 'b' }),
  );

  expect(queue.listStatuses()).toEqual(['running', 'queued', 'running', 'running']);
});

test('starts the next task after a failure', async () => {
  const queue = createQueue(createDefinition({ runTask: () => Promise.reject(new Error()) }), createDefinition());

  await flushPromises();

  expect(queue.listStatuses()).toEqual(['failed', 'running']);
});

test('keeps the resources of a failed task for a retry', async () => {
  const definition = createDefinition({ runTask: () => Promise.reject(new Error()) });
  createQueue(definition);

  await flushPromises();

  expect(definition.releaseResources).not.toHaveBeenCalled();
});

test('releases the resources of a declined task once', async () => {
  const definition = createDefinition({ runTask: (context: TaskContext) => context.requestConfirmation(CONFIRMATION) });
  const queue = createQueue(definition);

  queue.declineConfirmation(1);
  await flushPromises();

  expect(definition.releaseResources).toHaveBeenCalledTimes(1);
});

test('cancelling all tasks starts no queued one', async () => {
  const queuedDefinition = createDefinition();
  const queue = createQueue(
    createDefinition({ runTask: (context) => context.requestConfirmation(CONFIRMATION) }),
    queuedDefinition,
  );

  queue.cancelAllTasks();
  await flushPromises();

  expect(queuedDefinition.runTask).not.toHaveBeenCalled();
});

test('ignores the duplicate of an unfinished task', () => {
  const queue = createQueue(createDefinition({ deduplicationKey: 'a' }), createDefinition({ deduplicationKey: 'a' }));

  expect(queue.listStatuses()).toEqual(['running']);
});
