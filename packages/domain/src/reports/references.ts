import type { DraftContent } from './draft-content';

/** The ids of the project's records that a report's content names. */
export interface References {
  locationId: string | null;
  inspectionId: string | null;
  pointIds: string[];
  memberIds: string[];
}

/** The names of referenced records by id, copied into a report so that it stays readable on its own. */
export type Labels = Record<string, string>;

const NO_REFERENCES: References = { locationId: null, inspectionId: null, pointIds: [], memberIds: [] };

export function listReferences({ type, content }: DraftContent): References {
  switch (type) {
    case 'qhsse_event':
      return { ...NO_REFERENCES, locationId: content.locationId };
    case 'daily_hse':
      return NO_REFERENCES;
    case 'ncr':
      return { ...NO_REFERENCES, pointIds: content.inspectionPointId ? [content.inspectionPointId] : [] };
    case 'inspection':
      return {
        ...NO_REFERENCES,
        inspectionId: content.inspectionId,
        pointIds: content.points.map((point) => point.id),
      };
    case 'work_log':
      return { ...NO_REFERENCES, locationId: content.locationId, memberIds: content.memberIds ?? [] };
  }
}
