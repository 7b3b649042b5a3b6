import type { RecordCounts } from '@field-reporting/domain/admin/projects';
import {
  IconCalendarTime,
  IconClipboardCheck,
  IconListCheck,
  IconMapPin,
  IconShip,
  IconUsers,
  IconWind,
  type TablerIcon,
} from '@tabler/icons-react';

/** A page on which an admin manages one kind of a project's records. It is also the page's path. */
export type Section = keyof RecordCounts;

/** In the order in which a new project needs them. */
export const SETUP_SECTIONS: Section[] = ['locations', 'members', 'checklists', 'inspections'];
export const DAILY_SECTIONS: Section[] = ['manifests', 'activities', 'weather'];

export const SECTION_ICONS: Record<Section, TablerIcon> = {
  locations: IconMapPin,
  members: IconUsers,
  checklists: IconListCheck,
  inspections: IconClipboardCheck,
  manifests: IconShip,
  activities: IconCalendarTime,
  weather: IconWind,
};
