import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { NcrSchema } from '../../src/reports/ncr';
import { createDraftRules } from '../../src/validation/draft-rules';
import { collectFieldErrors } from '../../src/validation/field-errors';

function validateNcr(values, schema = NcrSchema) {
  const ncr = {
    title: 'Loose bolts',
    description: 'Three bolts have no torque mark.',
    category: 'workmanship',
    severity: 'major',
    inspectionPointId: randomUUID(),
    ...values,
  };
  return collectFieldErrors(v.safeParse(schema, ncr).issues ?? []);
}

test('accepts an NCR without a proposed correction', () => {
  expect(validateNcr({ proposedCorrection: undefined })).toEqual({});
});

test('requires an inspection point', () => {
  expect(validateNcr({ inspectionPointId: null })).toEqual({ inspectionPointId: 'Choose one' });
});

test('accepts a draft without an inspection point', () => {
  expect(validateNcr({ inspectionPointId: null }, createDraftRules(NcrSchema))).toEqual({});
});

test('rejects a title of spaces', () => {
  expect(validateNcr({ title: '   ' })).toEqual({ title: 'Fill in this field' });
});

test.each([
  [9, { description: 'Write at least 10 characters' }],
  [10, {}],
  [4000, {}],
  [4001, { description: 'Write at most 4000 characters' }],
])('validates a description of %i characters', (length, expectedErrors) => {
  expect(validateNcr({ description: 'x'.repeat(length) })).toEqual(expectedErrors);
});

test('rejects a severity other than minor, major or critical', () => {
  expect(validateNcr({ severity: 3 })).toEqual({ severity: 'Choose one' });
});

test('accepts a category that the form does not offer', () => {
  expect(validateNcr({ category: 'Coating' })).toEqual({});
});
