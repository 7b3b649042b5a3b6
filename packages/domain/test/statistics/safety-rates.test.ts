import { expect, test } from 'vitest';
import { calculateSafetyRates } from '../../src/statistics/safety-rates';
import { formatRate } from '../../src/statistics/tables';

// G+ prints a TRIR of 2.93, from hours that it publishes only rounded.
test("G+'s figures for 2024 give a TRIR of 2.92 with an LTIF of 1.27", () => {
  const { trir, ltif } = calculateSafetyRates({
    hoursWorked: 79_000_000,
    injuryCounts: { fatality: 1, lost_work_day: 99, restricted_work_day: 57, medical_treatment: 74, first_aid: 0 },
  });

  expect([formatRate(trir, 'en'), formatRate(ltif, 'en')]).toEqual(['2.92', '1.27']);
});

test('first aid counts in neither rate', () => {
  expect(calculateSafetyRates({ hoursWorked: 1000, injuryCounts: { first_aid: 5 } })).toEqual({ trir: 0, ltif: 0 });
});

test('zero hours give no rates', () => {
  expect(calculateSafetyRates({ hoursWorked: 0, injuryCounts: { fatality: 1 } })).toEqual({ trir: null, ltif: null });
});

test('a missing rate reads "n/a"', () => {
  expect(formatRate(null, 'en')).toBe('n/a');
});
