import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError } from '@/domain/failure';
import type { Services } from '@/services';

const FORMAT_VERSION = 1;
const QUARANTINE_PREFIX = 'quarantine/';

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

export type StorageProblem = 'corrupt' | 'newerVersion' | 'writeFailed';

/** Versioned, validated JSON records in the key-value store. */
export type RecordStorage = {
  /** The kinds of problem that occurred since launch and that the user has not dismissed. */
  problems: StoreApi<readonly StorageProblem[]>;
  reportProblem(problem: StorageProblem): void;
  listKeys(prefix: string): Promise<string[]>;
  /** Resolves the valid records among `keys`. An invalid one is reported, and its text is preserved. */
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
  let lastWrite: Promise<unknown> = Promise.resolve();

  function reportProblem(problem: StorageProblem): void {
    problems.setState((current) => (current.includes(problem) ? current : [...current, problem]), true);
  }

  function enqueueWrite(operation: () => Promise<void>): Promise<void> {
    const write = lastWrite.then(operation).catch(() => {
      throw new AppError({ kind: 'deviceStorage' });
    });
    lastWrite = Promise.allSettled([write]);
    return write;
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

  async function readRecords<Data>(keys: readonly string[], schema: z.ZodType<Data>): Promise<Data[]> {
    const records: Data[] = [];
    for (const [key, text] of keys.length > 0 ? await keyValueStore.multiGet(keys) : []) {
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
        await enqueueWrite(() => quarantineRecord(key)).catch(() => reportProblem('writeFailed'));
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
      enqueueWrite(async () => {
        await quarantineRecord(key);
        await keyValueStore.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }));
      }),
    deleteRecords: (keys) => enqueueWrite(() => removeKeys(keys)),
    deletePrefix: (prefix) =>
      enqueueWrite(async () =>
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
