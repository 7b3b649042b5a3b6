import { getProjectDate } from '@field-reporting/domain/time';
import { useState } from 'react';
import { useProject } from '../api/viewer';

/** The date in the project's time zone when the component mounted. */
export function useToday(): string {
  const [mountedAt] = useState(() => new Date().toISOString());
  return getProjectDate(mountedAt, useProject().timezone);
}
