import type { Inspection } from '@field-reporting/domain/plans';
import { type Labels, listReferences, type References } from '@field-reporting/domain/reports/references';
import { getReportDate, getReportTitle } from '@field-reporting/domain/reports/report-summary';
import type { ValidationContext } from '@field-reporting/domain/reports/validation-context';
import { findLocalReport, type ReportListing } from '../../database/local/local-reports';
import { findInspection, findInspectionByPoint } from '../../database/synced/inspections';
import { findLocation, listMembers } from '../../database/synced/reference-data';
import type { Database, ReportInput } from '../../database/user-database';

async function findReferencedInspection(
  database: Database,
  projectId: string,
  { inspectionId, pointIds: [pointId] }: References,
): Promise<Inspection | null> {
  if (inspectionId) return findInspection(database, projectId, inspectionId);
  return pointId ? findInspectionByPoint(database, projectId, pointId) : null;
}

/** Copies the names of what `input` refers to. A name from an earlier save stays when its record has left the phone. */
export async function buildReportListing(
  database: Database,
  input: ReportInput,
  context: ValidationContext,
): Promise<ReportListing> {
  const references = listReferences(input);
  const savedReport = await findLocalReport(database, input.id);
  const labels: Labels = { ...savedReport?.labels };

  const inspection = await findReferencedInspection(database, input.projectId, references);
  if (inspection) {
    labels[inspection.id] = inspection.title;
    labels[inspection.locationId] = inspection.locationName;
    const pointIds = new Set(references.pointIds);
    for (const point of inspection.points.filter(({ id }) => pointIds.has(id))) labels[point.id] = point.label;
  }
  if (references.locationId) {
    const location = await findLocation(database, input.projectId, references.locationId);
    if (location) labels[location.id] = location.name;
  }
  if (references.memberIds.length > 0) {
    const members = await listMembers(database, input.projectId);
    for (const member of members.filter(({ id }) => references.memberIds.includes(id)))
      labels[member.id] = member.displayName;
  }

  const inspectionLocationId = inspection?.locationId ?? savedReport?.locationId ?? null;
  return {
    date: getReportDate(input, context),
    title: getReportTitle(input, labels),
    locationId: references.pointIds.length > 0 ? inspectionLocationId : references.locationId,
    labels,
  };
}
