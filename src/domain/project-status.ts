export const PROJECT_STATUSES = ['ACTIVE_HEALTHY', 'PAUSED', 'COMING_UP', 'INACTIVE', 'UNKNOWN'] as const;

type StatusInfo = {
  status: (typeof PROJECT_STATUSES)[number];
  label: string;
  tone: 'success' | 'warning' | 'danger' | 'accent' | 'neutral';
  /** True if the platform leaves this status by itself, so the project list is polled. */
  isTransition: boolean;
};

const UNKNOWN_STATUS: StatusInfo = { status: 'UNKNOWN', label: 'Unknown', tone: 'neutral', isTransition: false };

// The platform has no PAUSED status: its INACTIVE means paused.
const PLATFORM_STATUSES = new Map<string, StatusInfo>([
  ['ACTIVE_HEALTHY', { status: 'ACTIVE_HEALTHY', label: 'Healthy', tone: 'success', isTransition: false }],
  ['ACTIVE_UNHEALTHY', { status: 'UNKNOWN', label: 'Unhealthy', tone: 'danger', isTransition: false }],
  ['INACTIVE', { status: 'PAUSED', label: 'Paused', tone: 'warning', isTransition: false }],
  ['PAUSING', { status: 'PAUSED', label: 'Pausing', tone: 'warning', isTransition: true }],
  ['COMING_UP', { status: 'COMING_UP', label: 'Starting', tone: 'accent', isTransition: true }],
  ['RESTORING', { status: 'COMING_UP', label: 'Restoring', tone: 'accent', isTransition: true }],
  ['RESTARTING', { status: 'COMING_UP', label: 'Restarting', tone: 'accent', isTransition: true }],
  ['UPGRADING', { status: 'COMING_UP', label: 'Upgrading', tone: 'accent', isTransition: true }],
  ['RESIZING', { status: 'COMING_UP', label: 'Resizing', tone: 'accent', isTransition: true }],
  ['RIGHTSIZING', { status: 'COMING_UP', label: 'Resizing', tone: 'accent', isTransition: true }],
  ['PROMOTING', { status: 'COMING_UP', label: 'Promoting', tone: 'accent', isTransition: true }],
  ['GOING_DOWN', { status: 'INACTIVE', label: 'Stopping', tone: 'warning', isTransition: true }],
  ['REMOVED', { status: 'INACTIVE', label: 'Removed', tone: 'neutral', isTransition: false }],
  ['INIT_FAILED', { status: 'INACTIVE', label: 'Start failed', tone: 'danger', isTransition: false }],
  ['RESTORE_FAILED', { status: 'INACTIVE', label: 'Restore failed', tone: 'danger', isTransition: false }],
  ['PAUSE_FAILED', { status: 'INACTIVE', label: 'Pause failed', tone: 'danger', isTransition: false }],
]);

export function getStatusInfo(platformStatus: string): StatusInfo {
  return PLATFORM_STATUSES.get(platformStatus) ?? UNKNOWN_STATUS;
}
