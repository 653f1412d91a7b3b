import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import type { TierRestriction } from '@/domain/access';
import { describeRestrictions } from '@/domain/describe-restriction';
import { openPaywall } from '@/state/access';
import { useEntitlement } from '@/state/entitlement';
import { EmptyState } from '@/ui/empty-state';

/** Takes the place of a screen that the tier does not include. */
export function RestrictionState({ restriction }: { restriction: TierRestriction }): ReactNode {
  const text = describeRestrictions(useEntitlement().tier)[restriction];
  return <EmptyState icon={Lock} {...text} action={{ label: 'See plans', onPress: () => openPaywall(restriction) }} />;
}
