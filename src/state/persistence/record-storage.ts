import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError } from '@/domain/failure';
import type { KeyValueStore, Services } from '@/services';

const FORMAT_VERSION = 1;
const QUARANTINE_PREFIX = 'quarantine/';

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

export type StorageProblem = 'corrupt' | 'newerVersion' | 'readFailed' | 'writeFailed';

/** Versioned, validated JSON records in the key-value store. */
export type RecordStorage = {
  /** The kinds of problem that occurred since launch and that the user has not dismissed. */
  problems: StoreApi<readonly StorageProblem[]>;
  reportProblem(problem: StorageProblem): void;
  listKeys(prefix: string): Promise<string[]>;
  /** Resolves the valid records among `keys`. An invalid or unreadable one is reported, and not deleted. */
  readRecords<Data>(keys: readonly string[], schema: z.ZodType<Data>): Promise<Data[]>;
  /** Writes and deletions apply in call order, and reject with the `deviceStorage` failure. */
  writeRecord(key: string, data: unknown): Promise<void>;
  deleteRecords(keys: readonly string[]): Promise<void>;
  /** Also deletes the unreadable and quarantined records under `prefix`. */
  deletePrefix(prefix: string): Promise<void>;
};

export function createRecordStorage({
  keyValueStore,
  clock,
}: Pick<Services, 'keyValueStore' | 'clock'>): RecordStorage {
  const problems = createStore<readonly StorageProblem[]>(() => []);
  const unreadableTextsByKey = new Map<string, string>();
  let lastOperation: Promise<unknown> = Promise.resolve();

  function reportProblem(problem: StorageProblem): void {
    problems.setState((current) => (current.includes(problem) ? current : [...current, problem]), true);
  }

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation).catch(() => {
      throw new AppError({ kind: 'deviceStorage' });
    });
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  async function quarantineRecord(key: string): Promise<void> {
    const text = unreadableTextsByKey.get(key);
    if (text !== undefined) {
      await keyValueStore.setItem(`${QUARANTINE_PREFIX}${key}/${clock.getTime()}`, text);
      await keyValueStore.multiRemove([key]);
      unreadableTextsByKey.delete(key);
    }
  }

  async function listKeys(prefix: string): Promise<string[]> {
    return (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  // One entry, such as one above Android's 2 MB row limit, fails every read that AsyncStorage batches with it.
  // So reads are queued, and a failed one is repeated for each key.
  async function readEntries(keys: readonly string[]): ReturnType<KeyValueStore['multiGet']> {
    try {
      return await enqueueOperation(() => keyValueStore.multiGet(keys));
    } catch {
      if (keys.length > 1) {
        return (await Promise.all(keys.map((key) => readEntries([key])))).flat();
      }
      reportProblem('readFailed');
      return [];
    }
  }

  async function readRecords<Data>(keys: readonly string[], schema: z.ZodType<Data>): Promise<Data[]> {
    const records: Data[] = [];
    for (const [key, text] of keys.length > 0 ? await readEntries(keys) : []) {
      if (text === null) {
        continue;
      }
      const result = decodeRecord(text, schema);
      if ('data' in result) {
        records.push(result.data);
        continue;
      }
      reportProblem(result.problem);
      unreadableTextsByKey.set(key, text);
      // A record of a newer release stays under its key, where that release reads it, until a write needs the key.
      if (result.problem === 'corrupt') {
        await enqueueOperation(() => quarantineRecord(key)).catch(() => reportProblem('writeFailed'));
      }
    }
    return records;
  }

  async function removeKeys(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) {
      await keyValueStore.multiRemove(keys);
    }
  }

  return {
    problems,
    reportProblem,
    listKeys,
    readRecords,
    writeRecord: (key, data) =>
      enqueueOperation(async () => {
        await quarantineRecord(key);
        await keyValueStore.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }));
      }),
    deleteRecords: (keys) => enqueueOperation(() => removeKeys(keys)),
    deletePrefix: (prefix) =>
      enqueueOperation(async () =>
        removeKeys([...(await listKeys(prefix)), ...(await listKeys(QUARANTINE_PREFIX + prefix))]),
      ),
  };
}

function decodeRecord<Data>(text: string, schema: z.ZodType<Data>): { data: Data } | { problem: StorageProblem } {
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    return envelope.version > FORMAT_VERSION ? { problem: 'newerVersion' } : { data: schema.parse(envelope.data) };
  } catch {
    return { problem: 'corrupt' };
  }
}
