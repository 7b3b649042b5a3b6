import { afterEach, expect, test, vi } from 'vitest';
import { describeReport, formatReportRow } from '../../src/reports/describe-report';
import { buildDailyHse, buildEvent, buildWorkLog } from './builders';

const LABELS = { t4: 'T4', first: 'First member', second: 'Second member', plan: 'Tower check', ladder: 'Ladder' };

const NCR = {
  title: 'Loose rung',
  description: 'The third rung turns.',
  category: 'damage',
  severity: 'major',
  inspectionPointId: 'ladder',
  proposedCorrection: '',
};

function describeAsLines(type, content, locale = 'en') {
  const report = { type, content, labels: LABELS, locationId: 't4' };
  return describeReport(report, { locale, timezone: 'Europe/Madrid' }).map(formatReportRow);
}

afterEach(() => vi.unstubAllEnvs());

test('describes an event', () => {
  expect(describeAsLines('qhsse_event', buildEvent({ gps: { lat: 53.264812, lon: -1.3 } }))).toEqual([
    'Type: Near miss',
    'Occurred at: 10 Dec 2026, 10:30',
    'Location: T4',
    'GPS position: 53.26481, -1.30000',
    'Severity: 2 Minor',
    'Injury: No',
    'Persons involved: 1',
    'Description: A spanner fell from the nacelle.',
  ]);
});

test('describes a daily HSE report, zeros included', () => {
  expect(describeAsLines('daily_hse', buildDailyHse())).toEqual([
    'Date: 10 Dec 2026',
    'Headcount: 6',
    'Hours worked: 45.5',
    'Toolbox talks: 1',
    'Events: 0',
  ]);
});

test('describes an NCR', () => {
  expect(describeAsLines('ncr', NCR)).toEqual([
    'Title: Loose rung',
    'Location: T4',
    'Inspection point: Ladder',
    'Category: Damage',
    'Severity: Major',
    'Description: The third rung turns.',
  ]);
});

test('describes an inspection', () => {
  const points = [{ id: 'ladder', result: 'not_ok', comment: 'Loose rung', attachmentIds: [] }];

  expect(describeAsLines('inspection', { inspectionId: 'plan', points })).toEqual([
    'Title: Tower check',
    'Location: T4',
    'Ladder: Not OK (Loose rung)',
  ]);
});

test('describes a work log', () => {
  const log = buildWorkLog({
    memberIds: ['first', 'second'],
    startTime: '22:00',
    endTime: '06:00',
    endsNextDay: true,
    breakMinutes: 30,
  });

  expect(describeAsLines('work_log', log)).toEqual([
    'Date: 9 Dec 2026',
    'Team: First member, Second member',
    'Location: T4',
    'Phase: Maintenance',
    'Start time: 22:00',
    'End time: 06:00',
    'Ends next day: Yes',
    'Break (minutes): 30',
    'Worked time: 7 h 30 min',
  ]);
});

test('shows an NCR category that the form does not offer as it was written', () => {
  expect(describeAsLines('ncr', { ...NCR, category: 'Coating' })).toContain('Category: Coating');
});

test('writes a decimal comma in Spanish', () => {
  expect(describeAsLines('daily_hse', buildDailyHse(), 'es')).toContain('Horas trabajadas: 45,5');
});

test('leaves out what a draft lacks', () => {
  const draft = buildWorkLog({ memberIds: [], phase: null, startTime: null, endTime: null, breakMinutes: null });

  expect(describeAsLines('work_log', draft)).toEqual(['Date: 9 Dec 2026', 'Location: T4']);
});

test.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])('shows the site’s time to a reader in %s', (systemZone) => {
  vi.stubEnv('TZ', systemZone);

  expect(describeAsLines('qhsse_event', buildEvent())).toContain('Occurred at: 10 Dec 2026, 10:30');
});
