import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useServices } from '@/services-context';

import { useComponentOverrides } from './component-overrides';
import { useColors } from './theme';
import { ON_SOLID_COLOR } from './tokens';

type ToggleProps = { label: string; value: boolean; onChange: (value: boolean) => void; isDisabled?: boolean };

export function Toggle({ label, value, onChange, isDisabled }: ToggleProps): ReactNode {
  const colors = useColors();
  const { haptics } = useServices();
  const { Switch: SwitchComponent = Switch } = useComponentOverrides();
  return (
    <SwitchComponent
      aria-label={label}
      value={value}
      disabled={isDisabled}
      trackColor={{ false: colors.separator, true: colors.success.shape }}
      thumbColor={ON_SOLID_COLOR}
      onValueChange={(newValue) => {
        haptics.playFeedback('selection');
        onChange(newValue);
      }}
    />
  );
}
