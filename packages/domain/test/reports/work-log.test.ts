import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { calculateWorkedMinutes, findWorkedMinutes } from '../../src/reports/work-log';
import { buildWorkLog, findDraftErrors, findErrors } from './builders';

const NIGHT_SHIFT = { startTime: '22:00', endTime: '06:00', endsNextDay: true };

describe('a submitted work log', () => {
  const memberId = randomUUID();

  test.each([
    ['a night shift that ends next day', NIGHT_SHIFT],
    ['a shift of 24 hours', { startTime: '08:00', endTime: '08:00', endsNextDay: true }],
    ['one worked minute', { startTime: '08:00', endTime: '09:00', breakMinutes: 59 }],
  ])('accepts %s', (_name, values) => {
    expect(findErrors('work_log', buildWorkLog(values))).toEqual({});
  });

  test.each([
    ['an end before the start', { startTime: '14:00', endTime: '13:00' }, 'endTime', /later than the start/],
    ['an end equal to the start', { startTime: '14:00', endTime: '14:00' }, 'endTime', /later than the start/],
    ['more than 24 hours', { endTime: '08:01', endsNextDay: true }, 'endTime', /more than 24 hours/],
    ['a break as long as the shift', { breakMinutes: 480 }, 'breakMinutes', /break must be shorter/],
    ['a negative break', { breakMinutes: -5 }, 'breakMinutes', /0 or more/],
    ['a missing start', { startTime: null }, 'startTime', /Choose a time/],
    ['an empty team', { memberIds: [] }, 'memberIds', /at least one/],
    ['a member named twice', { memberIds: [memberId, memberId] }, 'memberIds', /twice/],
    ['a missing location', { locationId: null }, 'locationId', /Choose one/],
    ['an unknown phase', { phase: 'demolition' }, 'phase', /Choose one/],
    ['a future date', { date: '2026-12-11' }, 'date', /future/],
  ])('rejects %s', (_name, values, field, message) => {
    expect(findErrors('work_log', buildWorkLog(values))).toEqual({ [field]: expect.stringMatching(message) });
  });

  test('rejects a break that fills a shift shortened by the spring clock change', () => {
    const log = buildWorkLog({ date: '2026-03-29', startTime: '01:30', endTime: '03:30', breakMinutes: 60 });

    expect(findErrors('work_log', log)).toHaveProperty('breakMinutes');
  });
});

describe('a draft work log', () => {
  test('accepts missing values', () => {
    const draft = buildWorkLog({ memberIds: [], locationId: null, phase: null, endTime: null });

    expect(findDraftErrors('work_log', draft)).toEqual({});
  });

  test('rejects an end before the start', () => {
    const draft = buildWorkLog({ locationId: null, startTime: '14:00', endTime: '13:00' });

    expect(Object.keys(findDraftErrors('work_log', draft))).toEqual(['endTime']);
  });
});

describe('worked minutes', () => {
  test.each([
    ['exclude the break', { breakMinutes: 30 }, 450],
    ['run across midnight', NIGHT_SHIFT, 480],
    ['are an hour fewer across the spring clock change', { ...NIGHT_SHIFT, date: '2026-03-28' }, 420],
    ['are an hour more across the autumn clock change', { ...NIGHT_SHIFT, date: '2026-10-24' }, 540],
  ])('%s', (_name, values, expected) => {
    expect(calculateWorkedMinutes(buildWorkLog(values), 'Europe/Madrid')).toBe(expected);
  });

  test('ignore a clock change in another zone', () => {
    expect(calculateWorkedMinutes(buildWorkLog({ ...NIGHT_SHIFT, date: '2026-03-28' }), 'Asia/Taipei')).toBe(480);
  });

  test('are known before the rest of the log is filled in', () => {
    expect(findWorkedMinutes(buildWorkLog({ locationId: null, phase: null }), 'Europe/Madrid')).toBe(480);
  });

  test.each([
    { endTime: null },
    { endTime: '07:00' },
    { endsNextDay: true },
    { breakMinutes: 'x' },
    { breakMinutes: 480 },
  ])('are unknown with %o', (values) => {
    expect(findWorkedMinutes(buildWorkLog(values), 'Europe/Madrid')).toBeNull();
  });
});
