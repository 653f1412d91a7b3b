import { screen, waitFor } from '@testing-library/react-native';

import { DEMO_TOKENS } from '@dev/demo-accounts';
import type { RequestFilter } from '@dev/platform/control-protocol';
import { countRequests, platform, waitForRequests } from '@tests/support/platform';
import type { RenderedApp } from '@tests/support/render-app';
import { enterText, pressButton, waitForRemoval } from '@tests/support/user-actions';
import { waitUntil } from '@tests/support/wait-until';

const READ_RETRY_DELAY_MS = 2_000;
const LONGEST_TIMEOUT_MS = 130_000;

const MESSAGES = {
  unauthorized: /Token rejected/,
  forbidden: /Token lacks permission/,
  rateLimited: /Rate limited, retry in \d+ s/,
  serverError: /Supabase is having trouble/,
  htmlBadGateway: /Supabase is having trouble/,
  databaseTimeout: /Database unreachable/,
  malformedBody: /Unexpected answer/,
  hangBeforeExecution: /Request timed out/,
  dropBeforeExecution: /Connection lost/,
  dropAfterExecution: /Connection lost/,
};

type FaultName = keyof typeof MESSAGES;

// None of these executes the request, so one screen can meet them all. Neighbours have different messages.
const REPEATABLE_FAULTS: FaultName[] = [
  'forbidden',
  'serverError',
  'rateLimited',
  'htmlBadGateway',
  'dropBeforeExecution',
  'databaseTimeout',
  'malformedBody',
  'hangBeforeExecution',
];

type Operation = {
  name: string;
  /** Matches the operation's request, and not the project list unless that is the operation. */
  filter: RequestFilter;
  /** Renders the app and enters any input, without sending the request. */
  prepareScreen(): Promise<RenderedApp>;
  /** The user's actions that send the request. */
  sendRequest(): Promise<unknown>;
  /** Sends it again after a failure. A read presses Retry by default, and a write repeats `sendRequest`. */
  resendRequest?(): Promise<unknown>;
  /** Checks, after each failure, that the user's input is still there. */
  expectInput?(): void;
  expectSuccess(): Promise<unknown>;
  /** Replaces the expected text for a fault. With `unauthorized`, no prompt for a new token is expected. */
  messages?: Partial<Record<FaultName, RegExp>>;
};

type WriteOperation = Operation & {
  /** The button that is disabled while the device is offline. */
  buttonName: string | RegExp;
};

export function describeReadFaults(operations: Operation[]) {
  describe.each(operations)('$name', (operation) => {
    const resendRequest = operation.resendRequest ?? (() => pressButton('Retry'));

    test('reports each fault in turn, and loads when the device is back online', async () => {
      const app = await operation.prepareScreen();
      for (const [index, fault] of [...REPEATABLE_FAULTS, 'dropAfterExecution' as const].entries()) {
        await expectFault(app, operation, fault, index === 0 ? operation.sendRequest : resendRequest);
      }

      await app.setDeviceState({ isOnline: false });
      await screen.findAllByText('Offline');
      await app.setDeviceState({ isOnline: true });
      await operation.resendRequest?.();
      await operation.expectSuccess();
    });

    test('recovers from a 401', async () => {
      const app = await operation.prepareScreen();
      await expectFault(app, operation, 'unauthorized', operation.sendRequest);

      if (operation.messages?.unauthorized) {
        await resendRequest();
      } else {
        await replaceToken();
        await operation.resendRequest?.();
      }
      await operation.expectSuccess();
    });
  });
}

export function describeWriteFaults(operations: WriteOperation[]) {
  describe.each(operations)('$name', (operation) => {
    const resendRequest = operation.resendRequest ?? operation.sendRequest;

    test('reports each fault in turn after one request, and then succeeds', async () => {
      const app = await operation.prepareScreen();
      await screen.findByRole('button', { name: operation.buttonName });
      await app.setDeviceState({ isOnline: false });
      await screen.findByRole('button', { name: operation.buttonName, disabled: true });
      await app.setDeviceState({ isOnline: true });

      for (const [index, fault] of [...REPEATABLE_FAULTS, 'unauthorized' as const].entries()) {
        await expectFault(app, operation, fault, index === 0 ? operation.sendRequest : resendRequest);
        expect({ fault, requestCount: await countRequests(operation.filter) }).toEqual({ fault, requestCount: 1 });
      }

      if (!operation.messages?.unauthorized) {
        await replaceToken();
      }
      await resendRequest();
      await operation.expectSuccess();
    });

    test('is not sent again when the connection drops after it was executed', async () => {
      const app = await operation.prepareScreen();

      await expectFault(app, { ...operation, expectInput: undefined }, 'dropAfterExecution', operation.sendRequest);

      expect(await countRequests(operation.filter)).toBe(1);
    });
  });
}

/** Sends the request into `fault`, and expects its message, no spinner and the user's input. */
async function expectFault(
  app: RenderedApp,
  operation: Operation,
  fault: FaultName,
  sendRequest: () => Promise<unknown>,
) {
  const message = operation.messages?.[fault] ?? MESSAGES[fault];
  await platform.clearRequests();
  await platform.addFault({ ...operation.filter, effect: fault, retryAfterSeconds: 59 });

  await sendRequest();
  await waitForRequests(operation.filter);
  if (fault === 'hangBeforeExecution') {
    await app.advanceTime(LONGEST_TIMEOUT_MS);
  }
  await waitUntil(async () => {
    if (app.clock.hasTimer(READ_RETRY_DELAY_MS)) {
      await app.advanceTime(READ_RETRY_DELAY_MS);
    }
    return (
      screen.queryAllByText(message).length > 0 && screen.queryAllByLabelText(/^(In progress|Loading)$/).length === 0
    );
  }, `${message} without a spinner after the fault ${fault}`);
  await waitFor(() => operation.expectInput?.());

  // A hanging request must not be executed when its fault is cleared.
  await platform.clearFaults({ discardsHangingRequests: true });
  if (fault === 'rateLimited') {
    app.clock.setTime(app.clock.getTime() + 60_000);
    await app.advanceTime(1_000);
  }
}

async function replaceToken() {
  await pressButton('Replace token');
  await enterText('Access token', DEMO_TOKENS.work);
  await pressButton('Save token');
  await waitForRemoval('Save token');
}
