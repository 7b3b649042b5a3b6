import type { Role } from '@field-reporting/domain/permissions';
import type { LocationKind } from '@field-reporting/domain/projects';
import type { Generated } from 'kysely';

/** The columns of a project's record that phones sync. Such a record is archived, never deleted. */
export interface ReferenceColumns {
  id: Generated<string>;
  projectId: string;
  isArchived: Generated<boolean>;
  changeSequence: number;
}

export interface ProjectTables {
  projects: {
    id: Generated<string>;
    orgId: string;
    name: string;
    siteLat: number;
    siteLon: number;
    timezone: string;
    emergencyContactName: Generated<string>;
    emergencyContactPhone: Generated<string>;
    syncEpoch: Generated<string>;
  };
  projectCounters: {
    projectId: string;
    changeSequence: Generated<number>;
    reportCounts: Generated<Record<string, number>>;
  };
  projectMemberships: {
    projectId: string;
    userId: string;
    role: Role;
    isActive: Generated<boolean>;
    changeSequence: number;
  };
  locations: ReferenceColumns & { name: string; kind: LocationKind; lat: number | null; lon: number | null };
}
