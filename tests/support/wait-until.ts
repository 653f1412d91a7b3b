import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 15;
const TIMEOUT_MS = 15_000;

export async function waitUntil(checkCondition: () => boolean | Promise<boolean>, description = 'the condition') {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await checkCondition())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${description}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
