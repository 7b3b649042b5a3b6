import type { ChipAppearance } from '../../ui/chip';

export const INSPECTION_NOTICES = {
  queued: { icon: 'clock-outline', tone: 'warning' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  completed: { icon: 'check-circle', tone: 'success' },
  pointsAdded: { icon: 'playlist-plus', tone: 'primary' },
  unplanned: { icon: 'playlist-remove', tone: 'warning' },
} satisfies Record<string, ChipAppearance>;

export type InspectionNotice = keyof typeof INSPECTION_NOTICES;
