import type { ReactNode } from 'react';

import type { Member } from '@/domain/organization';
import { Avatar } from '@/ui/avatar';
import { ListGroup, SectionFootnote } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { StatusChip } from '@/ui/status-chip';

const VISIBLE_ID_LENGTH = 6;

export function MemberList({ members }: { members: readonly Member[] }): ReactNode {
  const mfaCount = members.filter(({ isMfaEnabled }) => isMfaEnabled).length;
  return (
    <>
      <ListGroup hasIcons>
        {members.map(({ userId, name, role, isMfaEnabled }) => {
          const displayName = name ?? `Member ${userId.slice(0, VISIBLE_ID_LENGTH)}`;
          return (
            <ListRow
              key={userId}
              title={displayName}
              subtitle={role ?? 'Role unavailable'}
              leading={<Avatar name={displayName} size="small" isInactive={name === null} />}
              trailing={
                <StatusChip label={isMfaEnabled ? '2FA on' : '2FA off'} tone={isMfaEnabled ? 'success' : 'warning'} />
              }
            />
          );
        })}
      </ListGroup>
      <SectionFootnote>
        {mfaCount} of {members.length} use two-factor authentication. Email addresses are hidden.
      </SectionFootnote>
    </>
  );
}
