import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { TIERS } from '@/domain/tier';
import type { Clipboard } from '@/services';
import { CapsuleButton } from '@/ui/capsule-button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

import { DEMO_TOKENS, getProjectRef } from '../demo-accounts';
import type { DevEnvironment } from '../dev-environment';
import { FAULT_EFFECTS } from '../platform/control-protocol';
import { STORE_BEHAVIORS } from '../services/fake-device';

const FAULT_OPTIONS = ['none', ...FAULT_EFFECTS] as const;

export function ControlPanel({
  environment,
  clipboard,
}: {
  environment: DevEnvironment;
  clipboard: Clipboard;
}): ReactNode {
  const { device, platform } = environment;
  const state = useStore(device);
  const [fault, setFault] = useState<(typeof FAULT_OPTIONS)[number]>('none');
  const [statusText, setStatusText] = useState('Copy a demo token, then tap Paste in the app.');

  function reportOutcome(operation: Promise<unknown>, successText: string): void {
    operation.then(
      () => setStatusText(successText),
      (error) => setStatusText(String(error)),
    );
  }

  function selectFault(effect: typeof fault): void {
    setFault(effect);
    const update = platform.clearFaults().then(() => (effect === 'none' ? undefined : platform.addFault({ effect })));
    reportOutcome(update, `Fault on every request: ${formatOption(effect)}`);
  }

  const actions = {
    restartApp: () => environment.restartApp(),
    background30Seconds: () => environment.simulateBackground(30_000),
    background2Minutes: () => environment.simulateBackground(120_000),
    startLockChain: () =>
      reportOutcome(
        platform.sendCommand(`/projects/${getProjectRef('storefront')}/lock-chain`),
        'Started a lock chain in storefront.',
      ),
    resetDemoData: () =>
      reportOutcome(
        platform.resetPlatform().then(() => setFault('none')),
        'Reset the demo data.',
      ),
  };

  return (
    <Column gap="sm">
      <Text role="heading" variant="title">
        Dev controls
      </Text>
      <Text variant="footnote" color="accent">
        {statusText}
      </Text>
      <OptionGroup
        title="Copy a demo token"
        options={['work', 'client', 'empty', 'scoped']}
        onSelect={(name) => {
          device.setState({ clipboardText: DEMO_TOKENS[name] });
          reportOutcome(clipboard.setText(DEMO_TOKENS[name]), `Copied ${DEMO_TOKENS[name]}`);
        }}
      />
      <OptionGroup title="Tier" options={TIERS} value={state.storeEntitlement.tier} onSelect={environment.setTier} />
      <OptionGroup
        title="Network"
        options={['online', 'offline']}
        value={state.isOnline ? 'online' : 'offline'}
        onSelect={(option) => device.setState({ isOnline: option === 'online' })}
      />
      <OptionGroup
        title="Actions"
        options={['restartApp', 'background30Seconds', 'background2Minutes', 'startLockChain', 'resetDemoData']}
        onSelect={(name) => actions[name]()}
      />
      <OptionGroup
        title="Device security"
        options={['faceId', 'biometrics', 'passcode', 'none']}
        value={state.authenticationMethod}
        onSelect={(authenticationMethod) => device.setState({ authenticationMethod })}
      />
      <OptionGroup
        title="Biometric result"
        options={['success', 'cancelled', 'failed', 'wait']}
        value={state.authenticationResult}
        onSelect={(authenticationResult) => device.setState({ authenticationResult })}
      />
      <OptionGroup
        title="Store"
        options={STORE_BEHAVIORS}
        value={state.storeBehavior}
        onSelect={(storeBehavior) => device.setState({ storeBehavior })}
      />
      <OptionGroup title="Platform fault" options={FAULT_OPTIONS} value={fault} onSelect={selectFault} />
    </Column>
  );
}

function formatOption(option: string): string {
  const words = option.replace(/[A-Z]|\d+/g, (boundary) => ` ${boundary.toLowerCase()}`);
  return (words.charAt(0).toUpperCase() + words.slice(1)).replace(/\b(id|html)\b/gi, (acronym) =>
    acronym.toUpperCase(),
  );
}

type OptionGroupProps<Option> = {
  title: string;
  options: readonly Option[];
  value?: string;
  onSelect: (option: Option) => void;
};

function OptionGroup<const Option extends string>({
  title,
  options,
  value,
  onSelect,
}: OptionGroupProps<Option>): ReactNode {
  return (
    <Column>
      <Text variant="captionStrong" color="muted">
        {title}
      </Text>
      <Row wraps style={{ columnGap: 6 }}>
        {options.map((option) => (
          <CapsuleButton
            key={option}
            label={formatOption(option)}
            variant={option === value ? 'primary' : 'secondary'}
            onPress={() => onSelect(option)}
          />
        ))}
      </Row>
    </Column>
  );
}
