import { expect, test } from 'vitest';
import { buildNcr, findDraftErrors, findErrors } from './builders';

test('accepts an NCR without a proposed correction', () => {
  expect(findErrors('ncr', buildNcr({ proposedCorrection: undefined }))).toEqual({});
});

test('requires an inspection point', () => {
  expect(findErrors('ncr', buildNcr({ inspectionPointId: null }))).toEqual({ inspectionPointId: 'Choose one' });
});

test('accepts a draft without an inspection point', () => {
  expect(findDraftErrors('ncr', buildNcr({ inspectionPointId: null }))).toEqual({});
});

test('rejects a title of spaces', () => {
  expect(findErrors('ncr', buildNcr({ title: '   ' }))).toEqual({ title: 'Fill in this field' });
});

test.each([
  [9, { description: 'Write at least 10 characters' }],
  [10, {}],
  [4000, {}],
  [4001, { description: 'Write at most 4000 characters' }],
])('validates a description of %i characters', (length, expectedErrors) => {
  expect(findErrors('ncr', buildNcr({ description: 'x'.repeat(length) }))).toEqual(expectedErrors);
});

test('rejects a severity other than minor, major or critical', () => {
  expect(findErrors('ncr', buildNcr({ severity: 3 }))).toEqual({ severity: 'Choose one' });
});

test('accepts a category that the form does not offer', () => {
  expect(findErrors('ncr', buildNcr({ category: 'Coating' }))).toEqual({});
});
