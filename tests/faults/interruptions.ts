import type { RequestFilter } from '@dev/platform/control-protocol';
import { platform, waitForRequests } from '@tests/support/platform';
import type { RenderedApp } from '@tests/support/render-app';
import { findHeading, pressButton, selectTab } from '@tests/support/user-actions';
import { waitUntil } from '@tests/support/wait-until';

/** Calls `sendRequest`. The platform executes the next matching request, and answers on `releaseResponses`. */
export async function holdResponse(filter: RequestFilter, sendRequest: () => Promise<unknown>) {
  await platform.clearRequests();
  await platform.addFault({ ...filter, effect: 'hangAfterExecution', requestCount: 1 });
  await sendRequest();
  await waitForRequests(filter);
}

export async function releaseResponses() {
  await platform.clearFaults();
  await waitUntil(async () => (await platform.listRequests()).every(({ response }) => response !== undefined));
  // The responses have been sent. They reach the app before this later one does.
  await platform.listRequests();
}

/** Only the wall clock advances, as in a suspended app, so no request times out. */
export async function resumeAfterOneHour(app: RenderedApp) {
  await app.setDeviceState({ lifecycleState: 'background' });
  app.clock.setTime(app.clock.getTime() + 3_600_000);
  await app.setDeviceState({ lifecycleState: 'active' });
}

export async function lockAndUnlock(app: RenderedApp) {
  await resumeAfterOneHour(app);
  await findHeading('Projects');
}

export async function deleteProfile(label: string) {
  await selectTab('Settings');
  await pressButton(label);
  await pressButton('Delete profile');
  await findHeading(`Delete “${label}”?`);
  await pressButton('Delete profile');
}
