import { useEffect, type ReactNode } from 'react';

import { useServices } from '@/services-context';

import { Button } from './button';
import { Column } from './layout';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';
import { useSingleInvocation } from './use-single-invocation';

type ConfirmationSheetProps = Omit<SheetProps, 'children'> & {
  consequence?: string;
  /** A verb, such as "Delete row". */
  confirmLabel: string;
  isDestructive?: boolean;
  /** Disables the confirm button and is shown above it. */
  disabledReason?: string | null;
  /** Called at most once, and `onClose` follows. The screen shows the progress and the result. */
  onConfirm: () => void;
  /** A second way to proceed, such as "Dry run". It behaves like `onConfirm`. */
  alternative?: { label: string; onPress: () => void; isDisabled?: boolean };
  children?: ReactNode;
};

export function ConfirmationSheet({
  consequence,
  confirmLabel,
  isDestructive = false,
  disabledReason,
  onConfirm,
  alternative,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactNode {
  const { haptics } = useServices();
  const chooseAction = useSingleInvocation((performAction?: () => void) => {
    performAction?.();
    sheetProps.onClose();
  });

  useEffect(() => {
    if (isDestructive) {
      haptics.playFeedback('warning');
    }
  }, [haptics, isDestructive]);

  return (
    <Sheet {...sheetProps}>
      {children}
      {consequence ? <Text variant="callout">{consequence}</Text> : null}
      {disabledReason ? (
        <Text variant="footnoteStrong" color="warning" align="center">
          {disabledReason}
        </Text>
      ) : null}
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isDisabled={Boolean(disabledReason)}
          onPress={() => chooseAction(onConfirm)}
        />
        {alternative && <Button {...alternative} variant="tinted" onPress={() => chooseAction(alternative.onPress)} />}
        <Button label="Cancel" variant="plain" onPress={chooseAction} />
      </Column>
    </Sheet>
  );
}
