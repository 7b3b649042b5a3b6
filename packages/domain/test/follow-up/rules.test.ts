import { expect, test } from 'vitest';
import { isActionOverdue } from '../../src/follow-up/action';
import { findStatusReason, getEventType } from '../../src/follow-up/follow-up';
import { canChangeAction, canChangeReport, MAX_HISTORY_LENGTH } from '../../src/follow-up/rules';

const STATUS_CHANGES = ['start', 'close', 'reopen', 'approve', 'return', 'void', 'restore'];
const FINDING_CHANGES = ['set_root_cause', 'classify_injuries', 'set_high_potential', 'correct_event_type'];
const ACTION_CHANGES = ['edit_action', 'complete_action', 'verify_action', 'reject_action', 'cancel_action'];

function buildReport(type, status, followUp = {}) {
  return { type, status, followUp: { actions: [], history: [], ...followUp } };
}

test.each([
  ['qhsse', 'qhsse_event', 'open', ['start', 'close', 'return', 'void']],
  ['qhsse', 'ncr', 'in_progress', ['close', 'return', 'void']],
  ['qhsse', 'ncr', 'closed', ['reopen', 'return', 'void']],
  ['qhsse', 'daily_hse', 'received', ['return', 'void']],
  ['qhsse', 'work_log', 'returned', ['void', 'restore']],
  ['qhsse', 'work_log', 'voided', ['restore']],
  ['qhsse', 'work_log', 'replaced', []],
  ['supervisor', 'work_log', 'received', ['approve', 'return']],
  ['supervisor', 'work_log', 'approved', ['return']],
  ['supervisor', 'ncr', 'open', []],
  ['technician', 'work_log', 'received', []],
])('offers the role %s on a %s with status %s: %j', (role, type, status, expectedChanges) => {
  const changes = STATUS_CHANGES.filter((change) => canChangeReport({ role }, buildReport(type, status), change));

  expect(changes).toEqual(expectedChanges);
});

test.each([
  ['qhsse', 'qhsse_event', 'closed', FINDING_CHANGES],
  ['qhsse', 'qhsse_event', 'voided', []],
  ['qhsse', 'ncr', 'open', ['set_root_cause']],
  ['qhsse', 'work_log', 'received', []],
  ['supervisor', 'qhsse_event', 'open', []],
])('lets the role %s record on a %s with status %s: %j', (role, type, status, expectedChanges) => {
  const changes = FINDING_CHANGES.filter((change) => canChangeReport({ role }, buildReport(type, status), change));

  expect(changes).toEqual(expectedChanges);
});

test.each([
  ['open', false],
  ['completed', false],
  ['verified', true],
  ['cancelled', true],
])('with an action that is %s, offers to close the report: %s', (status, expected) => {
  const report = buildReport('ncr', 'in_progress', { actions: [{ status }] });

  expect(canChangeReport({ role: 'qhsse' }, report, 'close')).toBe(expected);
});

test('offers no comment on a full history', () => {
  const report = buildReport('ncr', 'open', { history: Array(MAX_HISTORY_LENGTH) });

  expect(canChangeReport({ role: 'qhsse' }, report, 'comment')).toBe(false);
});

test.each([
  ['owner', 'technician', 'open', ['complete_action']],
  ['owner', 'technician', 'completed', []],
  ['colleague', 'supervisor', 'open', []],
  ['colleague', 'qhsse', 'open', ['edit_action', 'complete_action', 'cancel_action']],
  ['colleague', 'qhsse', 'completed', ['verify_action', 'reject_action', 'cancel_action']],
  ['colleague', 'qhsse', 'verified', []],
])('offers the %s with role %s on an action that is %s: %j', (userId, role, status, expectedChanges) => {
  const changes = ACTION_CHANGES.filter((change) =>
    canChangeAction({ userId, role }, { ownerId: 'owner', status }, change),
  );

  expect(changes).toEqual(expectedChanges);
});

test.each([
  ['open', '2027-01-08', false],
  ['open', '2027-01-09', true],
  ['completed', '2027-01-09', false],
])('counts an action due on 2027-01-08 that is %s on %s as overdue: %s', (status, today, expected) => {
  expect(isActionOverdue({ status, dueDate: '2027-01-08' }, today)).toBe(expected);
});

test('prefers the corrected type of an event', () => {
  expect(getEventType({ content: { type: 'near_miss' }, followUp: { correctedEventType: 'incident' } })).toBe(
    'incident',
  );
});

test('finds the reason of the latest return', () => {
  const changes = [
    { type: 'return', reason: 'Wrong date' },
    { type: 'return', reason: 'Wrong team' },
    { type: 'comment', text: 'Noted' },
  ];

  expect(findStatusReason({ history: changes.map((change) => ({ change })) })).toBe('Wrong team');
});
