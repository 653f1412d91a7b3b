import type { ReactNode } from 'react';

import { MenuSheet } from '@/ui/menu-sheet';

type ChoiceSheetProps = {
  title: string;
  choices: readonly string[];
  selectedChoice?: string | null;
  onChoose: (choice: string) => void;
  onClose: () => void;
};

/** Picks a value of an enum or a boolean. */
export function ChoiceSheet({ choices, selectedChoice, onChoose, ...sheetProps }: ChoiceSheetProps): ReactNode {
  return (
    <MenuSheet
      {...sheetProps}
      items={choices.map((choice) => ({
        id: choice,
        title: choice || 'Empty text',
        titleColor: choice === '' ? 'muted' : 'default',
        isSelected: choice === selectedChoice,
        onPress: () => onChoose(choice),
      }))}
    />
  );
}
