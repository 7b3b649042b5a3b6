import type { InjuryClass } from '../follow-up/injuries';

const RATE_BASIS_HOURS = 1_000_000;

/** Injured persons by class. A missing class counts as 0. */
type InjuryCounts = Partial<Record<InjuryClass, number>>;

/** Per million hours worked, unrounded. Both are null when no hours were worked. */
export interface SafetyRates {
  trir: number | null;
  ltif: number | null;
}

export function countLostTimeInjuries(counts: InjuryCounts): number {
  return (counts.fatality ?? 0) + (counts.lost_work_day ?? 0);
}

export function countRecordableInjuries(counts: InjuryCounts): number {
  return countLostTimeInjuries(counts) + (counts.restricted_work_day ?? 0) + (counts.medical_treatment ?? 0);
}

/** Returns the total recordable injury rate and the lost time injury frequency, as G+ defines them. */
export function calculateSafetyRates({
  hoursWorked,
  injuryCounts,
}: {
  hoursWorked: number;
  injuryCounts: InjuryCounts;
}): SafetyRates {
  if (hoursWorked === 0) return { trir: null, ltif: null };
  return {
    trir: (countRecordableInjuries(injuryCounts) * RATE_BASIS_HOURS) / hoursWorked,
    ltif: (countLostTimeInjuries(injuryCounts) * RATE_BASIS_HOURS) / hoursWorked,
  };
}
