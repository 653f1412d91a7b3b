import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError, getFailure } from '@/domain/failure';

export type StorageTaskKind = 'upload' | 'download' | 'deletion';

/** What a task asks before it continues. The texts are shown to the user. */
export type TaskConfirmation = {
  title: string;
  /** What the task is about to change. */
  subject: string;
  consequence: string;
  confirmLabel: string;
  isDestructive: boolean;
};

export type TaskContext = {
  signal: AbortSignal;
  reportProgress: (completedCount: number) => void;
  /** Resolves when the user confirms. Declining cancels the task. */
  requestConfirmation: (confirmation: TaskConfirmation) => Promise<void>;
};

export type TaskDefinition = {
  kind: StorageTaskKind;
  projectRef: string;
  /** Names the task for the user: a file name or a number of files. */
  subject: string;
  /** Bytes for a transfer and objects for a deletion. Null if it is unknown. */
  totalCount: number | null;
  /** A task is not added while an unfinished one has the same value. */
  deduplicationKey?: string;
  runTask: (context: TaskContext) => Promise<void>;
  /** Called once, when the task can no longer run. */
  releaseResources?: () => void;
};

export type TaskStatus =
  | { kind: 'queued' }
  | { kind: 'running'; completedCount: number }
  | { kind: 'confirming'; confirmation: TaskConfirmation; resumeTask: () => void }
  | { kind: 'failed'; error: unknown };

export type StorageTask = TaskDefinition & { id: number; status: TaskStatus };

/**
 * Runs one task of each kind and project at a time. It outlives the screens, so a task continues after the user
 * leaves or the app locks, and a failure stays until it is retried or dismissed.
 */
export type StorageTaskQueue = {
  store: StoreApi<{ tasks: readonly StorageTask[] }>;
  addTask(definition: TaskDefinition): void;
  retryTask(taskId: number): void;
  /** Aborts the task if it has started, and removes it. */
  cancelTask(taskId: number): void;
  /** Cancels the task only if it is waiting for a confirmation. */
  declineConfirmation(taskId: number): void;
  cancelAllTasks(): void;
};

export function createStorageTaskQueue(): StorageTaskQueue {
  const store = createStore<{ tasks: readonly StorageTask[] }>(() => ({ tasks: [] }));
  const controllersByTaskId = new Map<number, AbortController>();
  let lastTaskId = 0;

  function findTask(taskId: number): StorageTask | undefined {
    return store.getState().tasks.find(({ id }) => id === taskId);
  }

  function setStatus(taskId: number, status: TaskStatus): void {
    store.setState(({ tasks }) => ({ tasks: tasks.map((task) => (task.id === taskId ? { ...task, status } : task)) }));
  }

  function removeTask(taskId: number): void {
    const task = findTask(taskId);
    store.setState(({ tasks }) => ({ tasks: tasks.filter((other) => other !== task) }));
    task?.releaseResources?.();
  }

  function createContext(taskId: number, signal: AbortSignal): TaskContext {
    function reportProgress(completedCount: number): void {
      // A throttled progress event can arrive after its request has ended.
      if (findTask(taskId)?.status.kind === 'running') {
        setStatus(taskId, { kind: 'running', completedCount });
      }
    }
    const requestConfirmation = (confirmation: TaskConfirmation): Promise<void> =>
      new Promise((resolve, reject) => {
        const rejectAsCancelled = (): void => reject(new AppError({ kind: 'cancelled' }));
        if (signal.aborted) {
          rejectAsCancelled();
          return;
        }
        signal.addEventListener('abort', rejectAsCancelled);
        function resumeTask(): void {
          setStatus(taskId, { kind: 'running', completedCount: 0 });
          resolve();
        }
        setStatus(taskId, { kind: 'confirming', confirmation, resumeTask });
      });
    return { signal, reportProgress, requestConfirmation };
  }

  async function runNextTask({ kind, projectRef }: TaskDefinition): Promise<void> {
    const pendingTasks = store
      .getState()
      .tasks.filter((task) => task.kind === kind && task.projectRef === projectRef && task.status.kind !== 'failed');
    const [task] = pendingTasks;
    if (task === undefined || pendingTasks.some(({ status }) => status.kind !== 'queued')) {
      return;
    }
    const controller = new AbortController();
    controllersByTaskId.set(task.id, controller);
    setStatus(task.id, { kind: 'running', completedCount: 0 });
    try {
      await task.runTask(createContext(task.id, controller.signal));
      removeTask(task.id);
    } catch (error) {
      if (getFailure(error).kind === 'cancelled') {
        removeTask(task.id);
      } else {
        setStatus(task.id, { kind: 'failed', error });
      }
    }
    controllersByTaskId.delete(task.id);
    void runNextTask(task);
  }

  function cancelTask(taskId: number): void {
    controllersByTaskId.get(taskId)?.abort();
    removeTask(taskId);
  }

  return {
    store,
    cancelTask,
    addTask(definition) {
      const isDuplicate = ({ deduplicationKey, status }: StorageTask): boolean =>
        deduplicationKey !== undefined && deduplicationKey === definition.deduplicationKey && status.kind !== 'failed';
      if (store.getState().tasks.some(isDuplicate)) {
        return;
      }
      lastTaskId += 1;
      const task: StorageTask = { ...definition, id: lastTaskId, status: { kind: 'queued' } };
      store.setState(({ tasks }) => ({ tasks: [...tasks, task] }));
      void runNextTask(task);
    },
    retryTask(taskId) {
      const task = findTask(taskId);
      if (task?.status.kind === 'failed') {
        setStatus(taskId, { kind: 'queued' });
        void runNextTask(task);
      }
    },
    declineConfirmation(taskId) {
      if (findTask(taskId)?.status.kind === 'confirming') {
        cancelTask(taskId);
      }
    },
    cancelAllTasks: () => store.getState().tasks.forEach(({ id }) => cancelTask(id)),
  };
}
