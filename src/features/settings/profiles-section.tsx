import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { isLockedByTier } from '@/domain/access';
import { runIfAllowed, useCheckAccess } from '@/state/access';
import { useConnection } from '@/state/connection-context';
import { useProfiles } from '@/state/profiles';
import { Avatar } from '@/ui/avatar';
import { ListGroup, SectionHeading } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';

export function ProfilesSection(): ReactNode {
  const profiles = useProfiles();
  const activeProfileId = useConnection().profileId;
  const checkAccess = useCheckAccess();
  const addAccess = checkAccess('addProfile');

  return (
    <>
      <SectionHeading title="Profiles" />
      <ListGroup>
        {profiles.map(({ id, label }) => {
          const isLocked = isLockedByTier(checkAccess('openProfile', { profileId: id }));
          return (
            <ListRow
              key={id}
              title={label}
              value={isLocked ? 'Locked' : undefined}
              leading={<Avatar name={label} size="small" isInactive={isLocked} />}
              isSelected={id === activeProfileId}
              onPress={() => router.navigate(`/profile/${id}`)}
            />
          );
        })}
        <ListRow
          title="Add profile"
          titleColor="accent"
          accessory={isLockedByTier(addAccess) ? 'lock' : 'none'}
          onPress={() => runIfAllowed(addAccess, () => router.navigate('/add-profile'))}
        />
      </ListGroup>
    </>
  );
}
