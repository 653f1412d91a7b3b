import { screen } from '@testing-library/react-native';

import { getProjectRef } from '@dev/demo-accounts';
import { startLockChain } from '@tests/support/lock-chain';
import { SQL_WRITES, STOREFRONT_REF } from '@tests/support/platform';
import { openLink, renderApp } from '@tests/support/render-app';
import { enterText, pressButton, pressButtons } from '@tests/support/user-actions';

import { describeReadFaults, describeWriteFaults } from './describe-faults';

const PANEL_HREF = `/project/${STOREFRONT_REF}/incident`;
const openPanel = () => renderApp({ href: PANEL_HREF });
const readSteps = { prepareScreen: renderApp, sendRequest: () => openLink(PANEL_HREF) };
let blockerPid = 0;

describeReadFaults([
  {
    name: 'listing backends',
    filter: { bodyPattern: 'pg_blocking_pids' },
    ...readSteps,
    expectSuccess: () => screen.findByText('No queries are running'),
  },
  {
    name: 'listing API keys',
    filter: { pathPattern: '/api-keys$' },
    ...readSteps,
    expectSuccess: () => screen.findByText('worker'),
  },
  {
    name: 'reading the legacy key status',
    filter: { pathPattern: '/legacy$' },
    ...readSteps,
    expectSuccess: () => screen.findByText('anon and service_role'),
  },
  {
    name: 'reading service health',
    filter: { pathPattern: '/health$' },
    ...readSteps,
    expectSuccess: () => screen.findByText('Realtime'),
  },
]);

describeWriteFaults([
  {
    name: 'killing a backend',
    filter: SQL_WRITES,
    get buttonName() {
      return `Kill pid ${blockerPid}`;
    },
    async prepareScreen() {
      blockerPid = await startLockChain(0);
      return openPanel();
    },
    sendRequest: () => pressButtons(`Kill pid ${blockerPid}`, 'Kill query'),
    expectSuccess: () => screen.findByText(/^Killed pid/),
  },
  {
    name: 'revoking a key',
    filter: { method: 'DELETE' },
    buttonName: 'Revoke secret key worker',
    prepareScreen: openPanel,
    sendRequest: () => pressButtons('Revoke secret key worker', 'Revoke key'),
    expectSuccess: () => screen.findByText('Revoked “worker”'),
  },
  {
    name: 'creating a key',
    filter: { method: 'POST', pathPattern: '/api-keys$' },
    buttonName: 'Create a key',
    prepareScreen: openPanel,
    sendRequest: () => pressButtons('Create a key', 'Secret key'),
    expectSuccess: () => screen.findByText('New key copied'),
  },
  {
    name: 'disabling the legacy keys',
    filter: { method: 'PUT' },
    buttonName: 'Disable legacy keys',
    prepareScreen: openPanel,
    sendRequest: () => pressButtons('Disable legacy keys', 'Disable both keys'),
    expectSuccess: () => screen.findByText('Legacy · Disabled'),
  },
  {
    name: 'restarting a project',
    filter: { pathPattern: '/restart$' },
    buttonName: 'Restart project',
    prepareScreen: openPanel,
    sendRequest: () => pressButtons('Restart project', 'Restart'),
    expectSuccess: () => screen.findByText('Restarting…'),
  },
  {
    name: 'pausing a project',
    filter: { pathPattern: '/pause$' },
    buttonName: 'Pause project',
    async prepareScreen() {
      const app = await renderApp({ href: `/project/${getProjectRef('recipe-box')}/pause` });
      await enterText(/to confirm$/, 'recipe-box');
      return app;
    },
    sendRequest: () => pressButton('Pause project'),
    expectInput: () => expect(screen.getByLabelText(/to confirm$/)).toHaveDisplayValue('recipe-box'),
    expectSuccess: () => screen.findByText('Pausing'),
  },
]);
