import { getDisabledReason, type Access } from '@/domain/access';
import type { MenuItem } from '@/ui/menu-sheet';

/** Returns the props that disable a menu item, with the reason, while `access` denies it. */
export function getAvailabilityProps(access: Access): Pick<MenuItem, 'isDisabled' | 'value'> {
  const disabledReason = getDisabledReason(access);
  return disabledReason === null ? {} : { isDisabled: true, value: disabledReason };
}
