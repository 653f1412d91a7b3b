import { screen } from '@testing-library/react-native';

import { DEMO_TOKENS } from '@dev/demo-accounts';
import { platform, SQL_READS } from '@tests/support/platform';
import { renderApp } from '@tests/support/render-app';
import { enterText, pressButton, pullToRefresh, selectTab, waitForRemoval } from '@tests/support/user-actions';

import { describeReadFaults, describeWriteFaults } from './describe-faults';

// Also matches the per-organization lists, which the app tries after a 403.
const PROJECT_LIST = { pathPattern: '/projects$' };

async function openProjects() {
  const app = await renderApp();
  await screen.findByText('Northwind · Pro');
  return app;
}

async function openOrganizations() {
  const app = await openProjects();
  await selectTab('Orgs');
  return app;
}

describeReadFaults([
  {
    name: 'validating a token',
    filter: PROJECT_LIST,
    async prepareScreen() {
      const app = await renderApp({ accounts: [] });
      await enterText('Profile name', 'Work');
      await enterText('Access token', DEMO_TOKENS.work);
      return app;
    },
    sendRequest: () => pressButton('Connect'),
    resendRequest: () => pressButton('Connect'),
    expectInput: () => expect(screen.getByLabelText('Access token')).toHaveDisplayValue(DEMO_TOKENS.work),
    expectSuccess: () => screen.findByText('storefront'),
    messages: { unauthorized: /Token rejected/ },
  },
  {
    name: 'listing projects',
    filter: PROJECT_LIST,
    prepareScreen: openProjects,
    sendRequest: pullToRefresh,
    expectSuccess: () => waitForRemoval(/^(Retry|Replace token)$/),
  },
  {
    name: 'listing organizations',
    filter: { pathPattern: '/organizations$' },
    prepareScreen: openOrganizations,
    sendRequest: pullToRefresh,
    expectSuccess: () => waitForRemoval(/^(Retry|Replace token)$/),
  },
  {
    name: 'listing members',
    filter: { pathPattern: '/members$' },
    prepareScreen: openOrganizations,
    sendRequest: () => pressButton('Northwind'),
    expectSuccess: () => screen.findByText('Maya Okafor'),
  },
  {
    name: 'reading database usage',
    filter: SQL_READS,
    prepareScreen: openProjects,
    sendRequest: () => pressButton('storefront'),
    expectSuccess: () => screen.findByText('of 8 GB'),
  },
  {
    name: 'reading traffic',
    filter: { pathPattern: '/logs$' },
    prepareScreen: openProjects,
    sendRequest: () => pressButton('storefront'),
    expectSuccess: () => screen.findByText('191,270'),
  },
]);

describeWriteFaults([
  {
    name: 'resuming a project',
    filter: { pathPattern: '/restore$' },
    buttonName: 'Resume project',
    async prepareScreen() {
      const app = await openProjects();
      await pressButton('trail-log');
      // After an executed request, the refreshed status would replace the failure before the test reads it.
      await platform.addFault({ ...PROJECT_LIST, effect: 'hangBeforeExecution' });
      return app;
    },
    async sendRequest() {
      await pressButton('Resume project');
      await pressButton('Resume');
    },
    expectSuccess: () => screen.findByText('Starting…'),
  },
]);
