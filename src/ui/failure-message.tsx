import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Timer from 'lucide-react-native/icons/timer';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { describeFailure, getRetryDelaySeconds } from '@/domain/describe-failure';
import type { Failure } from '@/domain/failure';

import { EmptyState } from './empty-state';
import { Notice, type NoticeAction } from './notice';
import type { Tone } from './tokens';
import { useCurrentTime } from './use-current-time';

type Appearance = { icon: LucideIcon; tone: Tone };

const COUNTDOWN_INTERVAL_MS = 500;
const DEFAULT_APPEARANCE: Appearance = { icon: CircleAlert, tone: 'danger' };
const APPEARANCES: Partial<Record<Failure['kind'], Appearance>> = {
  unauthorized: { icon: KeyRound, tone: 'danger' },
  forbidden: { icon: ShieldOff, tone: 'warning' },
  rateLimited: { icon: Timer, tone: 'warning' },
  offline: { icon: WifiOff, tone: 'warning' },
  projectPaused: { icon: CirclePause, tone: 'warning' },
};

type FailureMessageProps = {
  failure: Failure;
  /** `notice` sits beside other content; `page` takes the place of content that could not load. */
  layout?: 'notice' | 'page';
  /** Adds that the change may have been applied, where the outcome is unknown. */
  isWrite?: boolean;
  /** False on the screens where the token is being entered. */
  offersTokenReplacement?: boolean;
  onRetry?: () => void;
  isRetrying?: boolean;
};

/** The one component that shows a `Failure`. */
export function FailureMessage(props: FailureMessageProps): ReactNode {
  // A new rate limit restarts the countdown from the current time.
  return <FailureContent key={props.failure.kind === 'rateLimited' ? props.failure.retryTimeMs : 0} {...props} />;
}

function FailureContent({
  failure,
  layout = 'notice',
  isWrite,
  offersTokenReplacement = true,
  onRetry,
  isRetrying,
}: FailureMessageProps): ReactNode {
  const nowMs = useCurrentTime(failure.kind === 'rateLimited' ? COUNTDOWN_INTERVAL_MS : null);
  const { title, detail } = describeFailure(failure, nowMs, { isWrite });
  const { icon, tone } = APPEARANCES[failure.kind] ?? DEFAULT_APPEARANCE;

  function getAction(): NoticeAction | undefined {
    if (failure.kind === 'unauthorized' && offersTokenReplacement) {
      return { label: 'Replace token', onPress: () => router.push('/replace-token') };
    }
    const isDisabled = getRetryDelaySeconds(failure, nowMs) > 0;
    return onRetry && { label: 'Retry', onPress: onRetry, isDisabled, isPending: isRetrying };
  }

  if (layout === 'page') {
    return <EmptyState icon={icon} iconColor={tone} title={title} detail={detail} action={getAction()} />;
  }
  return <Notice icon={icon} tone={tone} title={title} detail={detail} action={getAction()} />;
}
