import { expect, test } from 'vitest';
import { applyChange, buildEntry, createOpenEvent, putChange, putEntry, voidReport } from '../support/follow-up';
import { describeRefusal } from '../support/refusals';
import { readReport } from '../support/reports';
import { syncList } from '../support/sync-lists';
import { uploadAttachment } from '../support/uploads';

const INJURIES = [{ personName: 'Test rigger', injuryClass: 'lost_work_day' }];

test('syncs a comment to the author of the report', async () => {
  const { technician, qhsse, event } = await createOpenEvent();
  const { cursor } = await syncList(technician, 'reports');
  const entry = buildEntry(event, { type: 'comment', text: 'Łukasz, señal ≥ 5 <b>x</b>' });

  const { receivedAt } = (await putEntry(qhsse, entry)).json();

  const { items } = await syncList(technician, 'reports', { since: cursor });
  expect(items[0].followUp.history).toMatchObject([
    { id: entry.id, authorName: qhsse.displayName, change: entry.change, receivedAt },
  ]);
});

test('records 10 parallel PUTs of one entry once', async () => {
  const { technician, event } = await createOpenEvent();
  const entry = buildEntry(event, { type: 'comment', text: 'The area is closed off.' });

  const responses = await Promise.all(Array.from({ length: 10 }, () => putEntry(technician, entry)));

  expect(responses.map((response) => response.statusCode)).toEqual(Array(10).fill(200));
  expect((await readReport(technician, event)).followUp.history).toHaveLength(1);
});

test('does not close a reopened report when the old entry is repeated', async () => {
  const { qhsse, event } = await createOpenEvent();
  const closeEntry = buildEntry(event, { type: 'close', revision: 1 });
  const firstResponse = await putEntry(qhsse, closeEntry);
  await applyChange(qhsse, event, { type: 'reopen' });

  const secondResponse = await putEntry(qhsse, closeEntry);

  expect(secondResponse.json()).toEqual(firstResponse.json());
  expect((await readReport(qhsse, event)).status).toBe('open');
});

test('refuses another body under a stored entry id', async () => {
  const { qhsse, event } = await createOpenEvent();
  const id = await applyChange(qhsse, event, { type: 'comment', text: 'First' });

  const response = await putEntry(qhsse, { ...buildEntry(event, { type: 'comment', text: 'Second' }), id });

  expect(describeRefusal(response)).toBe('409 entry_conflict');
});

test('refuses a comment from a member who cannot read the report', async () => {
  const { supervisor, event } = await createOpenEvent();

  const response = await putChange(supervisor, event, { type: 'comment', text: 'Who was it?' });

  expect(describeRefusal(response)).toBe('404 report_not_found');
});

test('refuses to let a technician close their own event', async () => {
  const { technician, event } = await createOpenEvent();

  expect(describeRefusal(await putChange(technician, event, { type: 'close', revision: 1 }))).toBe('403 forbidden');
});

test('refuses to start a report that was closed meanwhile', async () => {
  const { qhsse, event } = await createOpenEvent();
  await applyChange(qhsse, event, { type: 'close', revision: 1 });

  expect(describeRefusal(await putChange(qhsse, event, { type: 'start' }))).toBe('409 status_conflict');
});

test('accepts a comment on a report that was voided meanwhile', async () => {
  const { technician, qhsse, event } = await createOpenEvent();
  await voidReport(qhsse, event);

  expect((await putChange(technician, event, { type: 'comment', text: 'Found it.' })).statusCode).toBe(200);
});

test.each([
  ['set_root_cause', { rootCause: 'No tool tethering rule' }],
  ['set_high_potential', { isHighPotential: true }],
  ['classify_injuries', { injuries: INJURIES }],
])('shows QHSSE staff the result of %s', async (type, fields) => {
  const { qhsse, event } = await createOpenEvent();

  await applyChange(qhsse, event, { type, ...fields });

  expect((await readReport(qhsse, event)).followUp).toMatchObject(fields);
});

test('hides the injury classification from the author', async () => {
  const { technician, qhsse, event } = await createOpenEvent();

  await applyChange(qhsse, event, { type: 'classify_injuries', injuries: INJURIES });

  expect((await readReport(technician, event)).followUp).toMatchObject({ injuries: null, history: [] });
});

test('refuses an attachment on an injury classification', async () => {
  const { qhsse, event } = await createOpenEvent();
  const entry = buildEntry(event, { type: 'classify_injuries', injuries: INJURIES });

  const response = await putEntry(qhsse, { ...entry, attachments: [await uploadAttachment(qhsse, entry.id)] });

  expect(describeRefusal(response)).toBe('422 validation_failed');
});

test('syncs a corrected type to the event summaries', async () => {
  const { supervisor, qhsse, event } = await createOpenEvent();
  const { cursor } = await syncList(supervisor, 'event-summaries');

  await applyChange(qhsse, event, { type: 'correct_event_type', eventType: 'incident' });

  expect((await syncList(supervisor, 'event-summaries', { since: cursor })).items).toMatchObject([
    { type: 'incident' },
  ]);
});

test('keeps the submitted content when the type is corrected', async () => {
  const { qhsse, event } = await createOpenEvent();

  await applyChange(qhsse, event, { type: 'correct_event_type', eventType: 'incident' });

  expect(await readReport(qhsse, event)).toMatchObject({
    content: event.content,
    followUp: { correctedEventType: 'incident' },
  });
});
