import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordStorage } from './record-storage';

/** A zustand store whose state is kept under one key. Read it with `useStore`. */
export type PersistedValue<Value> = Omit<StoreApi<Value>, 'setState'> & {
  loadValue(): Promise<void>;
  /** Updates the state at once. It never rejects: a failed write is reported as a storage problem. */
  saveValue(value: Value): Promise<void>;
};

type PersistedValueOptions<Value> = { key: string; schema: z.ZodType<Value>; defaultValue: NoInfer<Value> };

export function createPersistedValue<Value>(
  storage: RecordStorage,
  { key, schema, defaultValue }: PersistedValueOptions<Value>,
): PersistedValue<Value> {
  const { setState, ...store } = createStore<Value>(() => defaultValue);
  return {
    ...store,
    async loadValue() {
      const [value = defaultValue] = await storage.readRecords([key], schema);
      setState(value, true);
    },
    async saveValue(value) {
      setState(value, true);
      await storage.writeRecord(key, value).catch(() => storage.reportProblem('writeFailed'));
    },
  };
}
