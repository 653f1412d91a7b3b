import type { ReactNode } from 'react';

import type { Playbook } from '@/domain/playbook';
import { FailureMessage } from '@/ui/failure-message';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';

import { usePlaybookDeletion } from './use-playbook-deletion';

export function DeletePlaybookSection({ playbook }: { playbook: Playbook }): ReactNode {
  const { deletePlaybook, failure } = usePlaybookDeletion();
  return (
    <>
      {failure && <FailureMessage failure={failure} />}
      <ListGroup>
        <ListRow
          title="Delete playbook"
          titleColor="danger"
          accessory="none"
          onPress={() => deletePlaybook(playbook)}
        />
      </ListGroup>
    </>
  );
}
