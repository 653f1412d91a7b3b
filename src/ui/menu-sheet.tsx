import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useServices } from '@/services-context';

import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';
import { Sheet, SheetRows, type SheetProps } from './sheet';
import { useSingleInvocation } from './use-single-invocation';

export type MenuItem = ListRowProps & {
  /** Needed only if two items can have the same title. */
  id?: string;
  icon?: LucideIcon;
  onPress: () => void;
};

/** A menu of actions or a single-choice picker. Choosing an item closes it. */
export function MenuSheet({
  items,
  ...sheetProps
}: Omit<SheetProps, 'children'> & { items: readonly MenuItem[] }): ReactNode {
  const { haptics } = useServices();
  const chooseItem = useSingleInvocation((onPress: () => void) => {
    haptics.playFeedback('selection');
    sheetProps.onClose();
    onPress();
  });

  return (
    <Sheet {...sheetProps}>
      <SheetRows>
        {items.map(({ id, icon, onPress, ...row }) => (
          <ListRow
            key={id ?? row.title}
            accessory="none"
            leading={icon && <Icon icon={icon} color={row.isDisabled ? 'muted' : row.titleColor} />}
            onPress={() => chooseItem(onPress)}
            {...row}
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}
