import type { InspectionSummary } from '../../services/inspections/inspection-list';

export interface LocationGroup {
  key: string;
  locationName: string;
  inspections: InspectionSummary[];
}

export interface DayGroup {
  /** The day's date. */
  key: string;
  data: LocationGroup[];
}

/** Expects `inspections` sorted by day, and keeps their order. */
export function groupInspections(inspections: InspectionSummary[]): DayGroup[] {
  const days: DayGroup[] = [];
  for (const inspection of inspections) {
    const { date, locationId, locationName } = inspection;
    const newGroup = { key: locationId, locationName, inspections: [inspection] };
    const day = days.at(-1);
    if (day?.key !== date) {
      days.push({ key: date, data: [newGroup] });
      continue;
    }
    const group = day.data.find(({ key }) => key === locationId);
    if (group) group.inspections.push(inspection);
    else day.data.push(newGroup);
  }
  return days;
}
