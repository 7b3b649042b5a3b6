import { expect, test } from 'vitest';
import { getReportDate, getReportTitle, isSubmittedAfterReceipt, shortenTitle } from '../../src/reports/report-summary';
import { buildEvent, buildWorkLog, CONTEXT } from './builders';

test('dates an event by the day on which it occurred on site', () => {
  const content = buildEvent({ occurredAt: '2026-12-08T23:30:00.000Z' });

  expect(getReportDate({ type: 'qhsse_event', content }, CONTEXT)).toBe('2026-12-09');
});

test('dates a night shift by the day on which it started', () => {
  const content = buildWorkLog({ date: '2026-12-09', startTime: '22:00', endTime: '06:00', endsNextDay: true });

  expect(getReportDate({ type: 'work_log', content }, CONTEXT)).toBe('2026-12-09');
});

test('makes a title of one line', () => {
  const content = buildEvent({ description: ' Oil on deck.\n\nCleaned up. ' });

  expect(getReportTitle({ type: 'qhsse_event', content }, {})).toBe('Oil on deck. Cleaned up.');
});

test.each([
  ['2026-12-10T11:00:00Z', false],
  ['2026-12-10T12:00:02Z', false],
  ['2026-12-10T12:01:00Z', true],
])('isSubmittedAfterReceipt at 12:00 with submittedAt %s is %s', (submittedAt, expected) => {
  expect(isSubmittedAfterReceipt({ submittedAt, receivedAt: '2026-12-10T12:00:00Z' })).toBe(expected);
});

test('a shortened title ends with an ellipsis', () => {
  expect(shortenTitle('a'.repeat(121))).toBe(`${'a'.repeat(119)}…`);
});
