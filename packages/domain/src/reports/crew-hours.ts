import { getShiftInterval, type WorkLog } from './work-log';

export type CrewShift = Pick<WorkLog, 'date' | 'memberIds' | 'startTime' | 'endTime' | 'endsNextDay' | 'breakMinutes'>;

export interface CrewHours {
  headcount: number;
  hoursWorked: number;
}

interface WorkInterval {
  startMs: number;
  endMs: number;
  breakMinutes: number;
}

/** A log does not say when its break was taken, so overlapping intervals share the longest of their breaks. */
function mergeOverlaps(intervals: WorkInterval[]): WorkInterval[] {
  const merged: WorkInterval[] = [];
  for (const interval of [...intervals].sort((first, second) => first.startMs - second.startMs)) {
    const previous = merged.at(-1);
    if (previous && interval.startMs < previous.endMs) {
      previous.endMs = Math.max(previous.endMs, interval.endMs);
      previous.breakMinutes = Math.max(previous.breakMinutes, interval.breakMinutes);
    } else {
      merged.push({ ...interval });
    }
  }
  return merged;
}

function sumWorkedMinutes(intervals: WorkInterval[]): number {
  return mergeOverlaps(intervals).reduce(
    (total, { startMs, endMs, breakMinutes }) => total + (endMs - startMs) / 60_000 - breakMinutes,
    0,
  );
}

function groupIntervalsByMember(shifts: CrewShift[], timezone: string): Map<string, WorkInterval[]> {
  const intervalsByMember = new Map<string, WorkInterval[]>();
  for (const shift of shifts) {
    const interval = { ...getShiftInterval(shift, timezone), breakMinutes: shift.breakMinutes };
    for (const memberId of shift.memberIds)
      intervalsByMember.set(memberId, [...(intervalsByMember.get(memberId) ?? []), interval]);
  }
  return intervalsByMember;
}

/**
 * Returns the people and hours in `shifts`, counting each person's minute once, however many logs name it.
 * Minutes in `reportedShifts` are in another daily report already, and do not count.
 */
export function calculateCrewHours(shifts: CrewShift[], reportedShifts: CrewShift[], timezone: string): CrewHours {
  const reportedIntervalsByMember = groupIntervalsByMember(reportedShifts, timezone);
  let headcount = 0;
  let totalMinutes = 0;
  for (const [memberId, intervals] of groupIntervalsByMember(shifts, timezone)) {
    const reportedIntervals = reportedIntervalsByMember.get(memberId) ?? [];
    const newMinutes = sumWorkedMinutes([...intervals, ...reportedIntervals]) - sumWorkedMinutes(reportedIntervals);
    if (newMinutes <= 0) continue;
    headcount += 1;
    totalMinutes += newMinutes;
  }
  return { headcount, hoursWorked: Number((totalMinutes / 60).toFixed(2)) };
}
