import { describe, expect, test } from 'vitest';
import {
  calculateProgress,
  canAnswerPoint,
  indexAnswers,
  isNcrMissing,
  isPointPending,
  mergePlanWithDraft,
} from '../../src/reports/checklist';

function buildPoint(values = {}) {
  return { id: 'ladder', label: 'Ladder', findings: [], ncrCount: 0, ...values };
}

function buildAnswer(values = {}) {
  return { id: 'ladder', result: 'pending', comment: '', attachmentIds: [], ...values };
}

function buildInspectedPoint(result, authorId = 'colleague') {
  return buildPoint({ findings: [{ result, authorId }] });
}

describe('isPointPending', () => {
  test('is true until someone gives a result', () => {
    expect(isPointPending(buildPoint(), {})).toBe(true);
  });

  test("is false after another inspector's result", () => {
    expect(isPointPending(buildInspectedPoint('ok'), {})).toBe(false);
  });

  test("is true while the user's comment has no result of its own", () => {
    const answers = indexAnswers([buildAnswer({ comment: 'Rung 12 is bent.' })]);

    expect(isPointPending(buildInspectedPoint('ok'), answers)).toBe(true);
  });
});

describe('isNcrMissing', () => {
  test("keeps another inspector's Not OK over the user's OK", () => {
    expect(isNcrMissing(buildInspectedPoint('not_ok'), indexAnswers([buildAnswer({ result: 'ok' })]))).toBe(true);
  });

  test('is false once the point has an NCR', () => {
    expect(isNcrMissing({ ...buildInspectedPoint('not_ok'), ncrCount: 1 }, {})).toBe(false);
  });
});

describe('canAnswerPoint', () => {
  test('locks a point that the user has submitted', () => {
    expect(canAnswerPoint(buildInspectedPoint('ok', 'user'), {}, 'user')).toBe(false);
  });

  test('allows a second inspector their own result', () => {
    expect(canAnswerPoint(buildInspectedPoint('ok'), {}, 'user')).toBe(true);
  });
});

describe('mergePlanWithDraft', () => {
  const labels = { hatch: 'Hatch' };

  test('keeps an answered point that was removed from the plan', () => {
    const points = mergePlanWithDraft([buildPoint()], [buildAnswer({ id: 'hatch', result: 'ok' })], labels);

    expect(points).toMatchObject([
      { label: 'Ladder', isRemoved: false },
      { label: 'Hatch', isRemoved: true },
    ]);
  });

  test('omits an unanswered point that was removed from the plan', () => {
    const points = mergePlanWithDraft([buildPoint()], [buildAnswer({ id: 'hatch' })], labels);

    expect(points).toMatchObject([{ label: 'Ladder' }]);
  });

  test('keeps unanswered points when the whole plan was removed', () => {
    expect(mergePlanWithDraft(null, [buildAnswer({ id: 'hatch' })], labels)).toMatchObject([{ label: 'Hatch' }]);
  });
});

test('counts every result other than Pending as done', () => {
  const results = ['ok', 'not_ok', 'na', 'pending'];
  const points = results.map((id) => buildPoint({ id }));
  const answers = indexAnswers(results.map((result) => buildAnswer({ id: result, result })));

  expect(calculateProgress(points, answers)).toEqual({
    pointCount: 4,
    doneCount: 3,
    notOkCount: 1,
    missingNcrCount: 1,
  });
});
