import { describe, expect, test } from 'vitest';
import { isSeriousEvent } from '../../src/reports/qhsse-event';
import { buildEvent, CONTEXT, findDraftErrors, findErrors } from './builders';

describe('a submitted event', () => {
  test.each([
    ['the moment of submission', { occurredAt: CONTEXT.submittedAt }],
    ['a past time whose offset makes it read later', { occurredAt: '2026-12-10T13:30:00+02:00' }],
    ['GPS without a location', { locationId: null, gps: { lat: 53.26, lon: 1.37 } }],
    ['severity 1', { severity: 1 }],
    ['severity 5', { severity: 5 }],
    ['a description of 10 characters', { description: 'x'.repeat(10) }],
    ['a description of 4,000 characters', { description: 'x'.repeat(4000) }],
    ['nobody involved', { personsInvolved: 0 }],
  ])('accepts %s', (_name, values) => {
    expect(findErrors('qhsse_event', buildEvent(values))).toEqual({});
  });

  test.each([
    ['an unknown type', 'type', 'fire', 'Choose one'],
    ['a time after submission', 'occurredAt', '2026-12-10T12:00:01.000Z', 'This cannot be in the future'],
    ['a time without an offset', 'occurredAt', '2026-12-10T09:30:00', 'Choose a date'],
    ['neither location nor GPS', 'locationId', null, 'Choose a location or use your GPS position'],
    ['severity 0', 'severity', 0, 'Choose a severity from 1 to 5'],
    ['severity 6', 'severity', 6, 'Choose a severity from 1 to 5'],
    ['a fractional severity', 'severity', 2.5, 'Choose a severity from 1 to 5'],
    ['a description of 9 characters', 'description', 'x'.repeat(9), 'Write at least 10 characters'],
    ['a description padded with spaces', 'description', '   slip     ', 'Write at least 10 characters'],
    ['a description of 4,001 characters', 'description', 'x'.repeat(4001), 'Write at most 4000 characters'],
    ['a negative number of persons', 'personsInvolved', -1, 'Enter 0 or more'],
    ['a fractional number of persons', 'personsInvolved', 1.5, 'Enter a whole number'],
    ['no answer on injury', 'injury', null, 'Choose one'],
  ])('rejects %s', (_name, field, value, message) => {
    expect(findErrors('qhsse_event', buildEvent({ [field]: value }))).toEqual({ [field]: message });
  });

  test('rejects a latitude above 90', () => {
    const event = buildEvent({ gps: { lat: 91, lon: 0 } });

    expect(findErrors('qhsse_event', event)).toEqual({ 'gps.lat': 'Enter 90 or less' });
  });

  test('reports the missing location while other fields are missing too', () => {
    expect(findErrors('qhsse_event', buildEvent({ severity: null, locationId: null }))).toHaveProperty('locationId');
  });

  test('distinguishes the two 02:30s of an autumn clock change', () => {
    const event = buildEvent({ occurredAt: '2026-10-25T02:30:00+02:00' });

    expect(findErrors('qhsse_event', event, { submittedAt: '2026-10-25T02:10:00+01:00' })).toEqual({});
  });
});

describe('a draft event', () => {
  test('accepts missing values', () => {
    const draft = buildEvent({ type: null, locationId: null, severity: null, injury: null, description: 'Slip' });

    expect(findDraftErrors('qhsse_event', draft)).toEqual({});
  });

  test('rejects a time in the future', () => {
    const draft = buildEvent({ type: null, occurredAt: '2026-12-11T00:00:00.000Z' });

    expect(findDraftErrors('qhsse_event', draft)).toEqual({ occurredAt: 'This cannot be in the future' });
  });
});

test.each([
  [{ type: 'accident', severity: 1 }, true],
  [{ injury: true, severity: 1 }, true],
  [{ severity: 4 }, true],
  [{ severity: 3 }, false],
  [{ type: null, injury: null, severity: null }, false],
])('isSeriousEvent of an event with %o is %s', (values, expected) => {
  expect(isSeriousEvent(buildEvent(values))).toBe(expected);
});
