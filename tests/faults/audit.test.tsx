import { openAudit } from '@tests/support/audit';
import { SQL_READS } from '@tests/support/platform';
import { findHeading, pressButton } from '@tests/support/user-actions';

import { describeReadFaults } from './describe-faults';

const auditSteps = {
  prepareScreen: () => openAudit(),
  sendRequest: () => pressButton('Run audit'),
  resendRequest: () => pressButton(/^Run (audit|again)$/),
  expectSuccess: () => findHeading('2 tables are open to anyone'),
};

describeReadFaults([
  { name: 'reading tables and policies', filter: SQL_READS, ...auditSteps },
  {
    name: 'reading the exposed schemas',
    filter: { pathPattern: '/postgrest$' },
    ...auditSteps,
  },
]);
