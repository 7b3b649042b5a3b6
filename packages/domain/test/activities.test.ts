import { expect, test } from 'vitest';
import { isCurrentActivity } from '../src/activities';

const nightShift = { date: '2027-01-07', startTime: '20:00', endTime: '06:00' };
const dayShift = { date: '2027-01-07', startTime: '08:00', endTime: '16:00' };

test('keeps a night shift after midnight', () => {
  expect(isCurrentActivity(nightShift, '2027-01-08T04:59:00Z', 'Europe/Madrid')).toBe(true);
});

test('drops a night shift when it ends', () => {
  expect(isCurrentActivity(nightShift, '2027-01-08T05:00:00Z', 'Europe/Madrid')).toBe(false);
});

test("drops a day shift at midnight in the project's time zone", () => {
  expect(isCurrentActivity(dayShift, '2027-01-07T23:00:00Z', 'Europe/Madrid')).toBe(false);
});
