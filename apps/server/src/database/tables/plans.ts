import type { Generated } from 'kysely';
import type { ReferenceColumns } from './projects';

export interface PlanTables {
  checklists: {
    id: Generated<string>;
    projectId: string;
    name: string;
    pointLabels: string[];
    isArchived: Generated<boolean>;
  };
  inspections: ReferenceColumns & {
    locationId: string;
    checklistId: string | null;
    title: string;
    date: string;
    assigneeIds: string[];
    formerAssigneeIds: Generated<string[]>;
  };
  inspectionPoints: {
    id: Generated<string>;
    projectId: string;
    inspectionId: string;
    label: string;
    order: number;
    isArchived: Generated<boolean>;
  };
  manifests: ReferenceColumns & {
    vesselName: string;
    departAt: string;
    returnAt: string;
    personIds: string[];
    formerPersonIds: Generated<string[]>;
  };
  plannedActivities: ReferenceColumns & {
    locationId: string;
    title: string;
    date: string;
    startTime: string;
    endTime: string;
    userIds: string[];
    formerUserIds: Generated<string[]>;
  };
}
