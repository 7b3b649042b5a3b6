import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateCrewHours } from '../../src/reports/crew-hours';
import { buildWorkLog } from './builders';

const TIMEZONE = 'Europe/Madrid';

function buildShift(memberIds, startTime, endTime, values = {}) {
  return buildWorkLog({ memberIds, startTime, endTime, ...values });
}

test('counts the worked time of each team member', () => {
  const shifts = [buildShift(['a', 'b', 'c'], '08:00', '16:00', { breakMinutes: 30 })];

  expect(calculateCrewHours(shifts, [], TIMEZONE)).toEqual({ headcount: 3, hoursWorked: 22.5 });
});

test('counts a shift once when two team members each logged it', () => {
  const shift = buildShift(['a', 'b'], '08:00', '16:00', { breakMinutes: 30 });

  expect(calculateCrewHours([shift, shift], [], TIMEZONE)).toEqual({ headcount: 2, hoursWorked: 15 });
});

test('deducts the break of each of two consecutive logs', () => {
  const shifts = [
    buildShift(['a'], '08:00', '12:00', { breakMinutes: 15 }),
    buildShift(['a'], '12:00', '16:00', { breakMinutes: 45 }),
  ];

  expect(calculateCrewHours(shifts, [], TIMEZONE).hoursWorked).toBe(7);
});

test('deducts the longest break of overlapping logs', () => {
  const shifts = [
    buildShift(['a'], '08:00', '14:00', { breakMinutes: 30 }),
    buildShift(['a'], '12:00', '16:00', { breakMinutes: 60 }),
  ];

  expect(calculateCrewHours(shifts, [], TIMEZONE).hoursWorked).toBe(7);
});

test('leaves out the minutes that another daily report has', () => {
  const reportedShifts = [buildShift(['a'], '06:00', '18:00')];

  expect(calculateCrewHours([buildShift(['a'], '16:00', '20:00')], reportedShifts, TIMEZONE).hoursWorked).toBe(2);
});

test('leaves out a person whose every minute another daily report has', () => {
  const reportedShifts = [buildShift(['a'], '06:00', '18:00')];

  expect(calculateCrewHours([buildShift(['a', 'b'], '08:00', '12:00')], reportedShifts, TIMEZONE).headcount).toBe(1);
});

test('counts the extra hour of the autumn clock change', () => {
  const shifts = [buildShift(['a'], '22:00', '06:00', { date: '2026-10-24', endsNextDay: true })];

  expect(calculateCrewHours(shifts, [], TIMEZONE).hoursWorked).toBe(9);
});

test('rounds to the two decimals that the form accepts', () => {
  expect(calculateCrewHours([buildShift(['a'], '08:00', '08:20')], [], TIMEZONE).hoursWorked).toBe(0.33);
});

test('equals the number of distinct unreported person-hours', () => {
  const slotArbitrary = fc.record({
    memberIds: fc.subarray(['a', 'b', 'c'], { minLength: 1 }),
    startHour: fc.integer({ min: 10, max: 17 }),
    hourCount: fc.integer({ min: 1, max: 6 }),
  });
  const buildSlotShift = (slot) =>
    buildShift(slot.memberIds, `${slot.startHour}:00`, `${slot.startHour + slot.hourCount}:00`);
  const listPersonHours = ({ memberIds, startHour, hourCount }) =>
    memberIds.flatMap((id) => Array.from({ length: hourCount }, (_, index) => `${id} ${startHour + index}`));

  const property = fc.property(
    fc.array(slotArbitrary),
    fc.array(slotArbitrary, { maxLength: 3 }),
    (slots, reportedSlots) => {
      const reportedHours = reportedSlots.flatMap(listPersonHours);
      const expected = new Set(slots.flatMap(listPersonHours).filter((hour) => !reportedHours.includes(hour)));

      const crewHours = calculateCrewHours(slots.map(buildSlotShift), reportedSlots.map(buildSlotShift), TIMEZONE);

      expect(crewHours.hoursWorked).toBe(expected.size);
    },
  );
  fc.assert(property, { seed: 1 });
});
