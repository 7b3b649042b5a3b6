import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { findWorstFinding } from '../../src/reports/inspection-report';
import { findErrors } from './builders';

function validatePoints(points) {
  const report = {
    inspectionId: randomUUID(),
    points: points.map((point) => ({ id: randomUUID(), result: 'ok', ...point })),
  };
  return findErrors('inspection', report);
}

function createIds(idCount) {
  return Array.from({ length: idCount }, () => randomUUID());
}

test('accepts a report in which every point has a result', () => {
  expect(validatePoints([{ result: 'ok' }, { result: 'not_ok' }, { result: 'na' }])).toEqual({});
});

test('names the point that is still pending', () => {
  expect(validatePoints([{}, { result: 'pending' }])).toEqual({ 'points.1.result': 'This point has no result yet' });
});

test('rejects a report without points', () => {
  expect(validatePoints([])).toEqual({ points: 'Choose at least one' });
});

test('rejects two answers to one point', () => {
  const id = randomUUID();

  expect(validatePoints([{ id }, { id }])).toEqual({ points: 'An item appears twice' });
});

test('accepts 20 attachments on each point', () => {
  expect(validatePoints([{ attachmentIds: createIds(20) }, { attachmentIds: createIds(20) }])).toEqual({});
});

test('rejects 21 attachments on one point', () => {
  expect(validatePoints([{ attachmentIds: createIds(21) }])).toEqual({
    'points.0.attachmentIds': 'At most 20 are allowed',
  });
});

test.each([
  [['ok', 'not_ok'], 'not_ok'],
  [['not_ok', 'ok'], 'not_ok'],
  [['na', 'ok'], 'ok'],
  [['pending', 'na'], 'na'],
])('finds the worst of %j', (results, expectedResult) => {
  expect(findWorstFinding(results.map((result) => ({ result }))).result).toBe(expectedResult);
});
