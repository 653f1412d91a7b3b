import { screen } from '@testing-library/react-native';

import { STOREFRONT_REF } from '@tests/support/platform';
import { openLink, renderApp } from '@tests/support/render-app';

import { describeReadFaults } from './describe-faults';

// Traffic and database usage are the reads of Project Home.
describeReadFaults([
  {
    name: 'listing the largest tables',
    filter: { bodyPattern: 'pg_total_relation_size' },
    prepareScreen: renderApp,
    sendRequest: () => openLink(`/project/${STOREFRONT_REF}/health`),
    expectSuccess: () => screen.findByText('public.orders'),
  },
]);
