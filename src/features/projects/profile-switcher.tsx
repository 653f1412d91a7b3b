import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { isLockedByTier } from '@/domain/access';
import { runIfAllowed, useCheckAccess } from '@/state/access';
import { useAppRuntime } from '@/state/app-runtime';
import { switchProfile, useActiveProfile, useProfiles } from '@/state/profiles';
import { Avatar } from '@/ui/avatar';
import { IconTile } from '@/ui/list-row';
import { MenuSheet, type MenuItem } from '@/ui/menu-sheet';
import { PickerButton } from '@/ui/picker-button';

export function ProfileSwitcher(): ReactNode {
  const runtime = useAppRuntime();
  const profiles = useProfiles();
  const activeProfile = useActiveProfile();
  const checkAccess = useCheckAccess();
  const [isOpen, setIsOpen] = useState(false);
  if (activeProfile === null) {
    return null;
  }

  const profileItems = profiles.map((profile): MenuItem => {
    const access = checkAccess('openProfile', { profileId: profile.id });
    const isSelected = profile.id === activeProfile.id;
    return {
      id: profile.id,
      title: profile.label,
      leading: <Avatar name={profile.label} size="small" isInactive={!access.isAllowed} />,
      accessory: isLockedByTier(access) ? 'lock' : 'none',
      isSelected,
      onPress() {
        if (!isSelected) {
          runIfAllowed(access, () => void switchProfile(runtime, profile));
        }
      },
    };
  });
  const addAccess = checkAccess('addProfile');
  const addItem: MenuItem = {
    title: 'Add profile',
    leading: <IconTile icon={Plus} color="gray" />,
    accessory: isLockedByTier(addAccess) ? 'lock' : 'none',
    onPress: () => runIfAllowed(addAccess, () => router.push('/add-profile')),
  };

  return (
    <>
      <PickerButton
        label="Profile"
        value={activeProfile.label}
        leading={<Avatar name={activeProfile.label} size="small" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title="Profiles" items={[...profileItems, addItem]} onClose={() => setIsOpen(false)} />}
    </>
  );
}
