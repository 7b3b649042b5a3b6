import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildDailyHse, findDraftErrors, findErrors } from './builders';

test('accepts a day on which nobody worked', () => {
  expect(findErrors('daily_hse', buildDailyHse({ headcount: 0, hoursWorked: 0, toolboxTalks: 0 }))).toEqual({});
});

test.each([
  ['a future date', 'date', '2026-12-11', 'This cannot be in the future'],
  ['a date that does not exist', 'date', '2026-02-30', 'Choose a date'],
  ['a missing headcount', 'headcount', null, 'Enter a whole number'],
  ['a fractional headcount', 'headcount', 2.5, 'Enter a whole number'],
  ['negative hours', 'hoursWorked', -1, 'Enter 0 or more'],
  ['a negative number of toolbox talks', 'toolboxTalks', -1, 'Enter 0 or more'],
  ['a negative events count', 'eventsCount', -1, 'Enter 0 or more'],
])('rejects %s', (_name, field, value, message) => {
  expect(findErrors('daily_hse', buildDailyHse({ [field]: value }))).toEqual({ [field]: message });
});

test('rejects a work log that is covered twice', () => {
  const workLogId = randomUUID();

  const errors = findErrors('daily_hse', buildDailyHse({ workLogIds: [workLogId, workLogId] }));

  expect(errors).toEqual({ workLogIds: 'An item appears twice' });
});

test('accepts a date that has begun on site but not in UTC', () => {
  const context = { timezone: 'Europe/Madrid', submittedAt: '2026-12-10T23:30:00.000Z' };

  expect(findErrors('daily_hse', buildDailyHse({ date: '2026-12-11' }), context)).toEqual({});
});

test('rejects a date that has begun in UTC but not on site', () => {
  const context = { timezone: 'America/New_York', submittedAt: '2026-12-11T00:30:00.000Z' };

  expect(findErrors('daily_hse', buildDailyHse({ date: '2026-12-11' }), context)).toHaveProperty('date');
});

test('accepts missing figures in a draft', () => {
  expect(findDraftErrors('daily_hse', buildDailyHse({ headcount: null, hoursWorked: null }))).toEqual({});
});

test('rejects ambiguous hours in a draft', () => {
  expect(findDraftErrors('daily_hse', buildDailyHse({ hoursWorked: '1.250' }))).toHaveProperty('hoursWorked');
});
