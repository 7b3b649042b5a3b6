import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSampleJpeg } from '../../dev/sample-files';
import { listUnsyncedInspectionReports } from '../../src/database/local/local-inspection-work';
import { saveDraft } from '../../src/services/reports/drafts';
import { openAttachmentSheet, pressSheetButton } from '../page-objects/attachments';
import { pressButton, pressDialogButton } from '../page-objects/controls';
import {
  findPoint,
  launchPhoneOnInspection,
  openInspection,
  pressPointButton,
  scrollToPoint,
  setResult,
  typeComment,
} from '../page-objects/inspections';
import { buildInspectionReport } from '../services/support/report-inputs';

const NCR_PROMPT = /Raise an NCR so that it gets corrected/;

async function waitForSavedAnswer({ phone, project }, pointNumber, expectedAnswer) {
  await waitFor(async () => {
    const [draft] = await listUnsyncedInspectionReports(phone.getSession().database, project.id);
    expect(draft.content.points[pointNumber - 1]).toMatchObject(expectedAnswer);
  });
}

function listHostElements() {
  return screen.UNSAFE_root.findAll((element) => typeof element.type === 'string');
}

/** A render gives each of its elements a new props object. */
async function listElementsRenderedBy(runAction) {
  const previousProps = new Set(listHostElements().map(({ props }) => props));
  await runAction();
  return listHostElements().filter(({ props }) => !previousProps.has(props));
}

function findClosestTestId(element) {
  return element.props.testID ?? findClosestTestId(element.parent);
}

test('prompts a supervisor for an NCR on Not OK', async () => {
  await launchPhoneOnInspection('supervisor', 2);

  await setResult(2, 'Not OK');

  expect(await (await findPoint(2)).findByRole('alert', { name: NCR_PROMPT })).toBeOnTheScreen();
});

test('offers a technician no NCR on Not OK', async () => {
  await launchPhoneOnInspection('technician', 2);

  await setResult(2, 'Not OK');
  await screen.findByText('1 Not OK');

  expect(screen.queryAllByText(/NCR/)).toHaveLength(0);
});

test('keeps a comment when the app is killed after typing', async () => {
  const context = await launchPhoneOnInspection('technician', 2);
  await pressPointButton(1, 'Comment or photo');
  await typeComment(1, 'Rung 12 is bent.');
  await waitForSavedAnswer(context, 1, { comment: 'Rung 12 is bent.' });

  await context.phone.restartApp();
  await openInspection();

  expect(await screen.findByDisplayValue('Rung 12 is bent.')).toBeOnTheScreen();
});

test('attaches the photos of a distant point after Android ended the app behind the picker', async () => {
  const { phone } = await launchPhoneOnInspection('technician', 12);
  const { media } = phone.systemUi;
  media.pickPhotos = jest.fn(() => new Promise(() => undefined));
  await scrollToPoint(12);
  await pressPointButton(12, 'Comment or photo');
  await openAttachmentSheet();
  await pressSheetButton('Choose from library');
  await waitFor(() => expect(media.pickPhotos).toHaveBeenCalled());

  media.undeliveredPhotos = [{ fileName: 'IMG.jpg', mime: 'image/jpeg', bytes: createSampleJpeg() }];
  await phone.restartApp();
  await pressButton('Continue');

  expect(await (await findPoint(12)).findByRole('button', { name: 'Open Photo 1' })).toBeOnTheScreen();
});

test('saves a tap on Retry after a failed save', async () => {
  const context = await launchPhoneOnInspection('technician', 2);
  const { device } = context.phone;
  device.logError = () => undefined;
  device.failWrites();
  await setResult(1, 'OK');
  await screen.findByText('Not saved');

  device.restoreWrites();
  await pressButton('Retry');

  await waitForSavedAnswer(context, 1, { result: 'ok' });
  await waitFor(() => expect(screen.queryAllByText('Not saved').length).toBe(0));
});

test('returns a point to Pending', async () => {
  await launchPhoneOnInspection('technician', 2);
  await setResult(1, 'OK');

  await pressPointButton(1, 'Set to Pending');

  expect(await (await findPoint(1)).findByText('Pending')).toBeOnTheScreen();
});

test('offers Retry when the user leaves with a comment that cannot be saved', async () => {
  const context = await launchPhoneOnInspection('technician', 2);
  const { device } = context.phone;
  device.logError = () => undefined;
  device.failWrites();
  await pressPointButton(1, 'Comment or photo');
  await typeComment(1, 'Rung 12 is bent.');
  fireEvent(screen.getByTestId('point-list'), 'dismissed', { nativeEvent: { dismissCount: 1 } });
  await screen.findByTestId('dialog');

  device.restoreWrites();
  await pressDialogButton('Retry');

  await waitForSavedAnswer(context, 1, { comment: 'Rung 12 is bent.' });
});

test('is read-only once queued', async () => {
  const { phone } = await launchPhoneOnInspection('technician', 1);
  phone.device.network.setConnected(false);
  await setResult(1, 'OK');
  await pressButton('Complete');
  await pressButton('Done');

  await openInspection('Completed');

  expect((await findPoint(1)).getByText('OK')).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio', { name: 'OK' }).length).toBe(0);
  expect(screen.queryAllByRole('button', { name: 'Complete' }).length).toBe(0);
});

test('a result tap runs no query of the hidden Home screen', async () => {
  const context = await launchPhoneOnInspection('supervisor', 2);
  const { phone } = context;
  const runStatement = jest.spyOn(phone.device.sqlite.databases.get(`${phone.getSession().user.id}.db`), 'exec');

  // The second save is queued behind the reads that the first one starts.
  for (const pointNumber of [1, 2]) {
    await setResult(pointNumber, 'OK');
    await waitForSavedAnswer(context, pointNumber, { result: 'ok' });
  }

  expect(runStatement).toHaveBeenCalledWith(expect.stringContaining('from "inspections"'), expect.anything());
  expect(runStatement).not.toHaveBeenCalledWith(expect.stringContaining('from "activities"'), expect.anything());
});

describe('with 300 points', () => {
  test('a blocked Complete shows a distant pending point', async () => {
    const { phone, project, inspection } = await launchPhoneOnInspection('technician', 300);
    const draft = buildInspectionReport(project, inspection);
    draft.content.points[279].result = 'pending';
    await saveDraft(phone.getSession(), draft, project.timezone);
    await phone.restartApp();
    await openInspection();

    await pressButton('Complete');

    expect((await findPoint(280)).getByText('This point has no result yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show 279 earlier points' })).toBeOnTheScreen();
  });

  test('a result tap renders only its point and the progress bar', async () => {
    const context = await launchPhoneOnInspection('supervisor', 300);

    const elements = await listElementsRenderedBy(async () => {
      await setResult(2, 'OK');
      await waitForSavedAnswer(context, 2, { result: 'ok' });
      await screen.findByText('1 of 300 done');
    });

    expect([...new Set(elements.map(findClosestTestId))]).toEqual(['inspection-progress', 'point-2']);
  });

  test('a keystroke renders only its field', async () => {
    const context = await launchPhoneOnInspection('supervisor', 300);
    await pressPointButton(2, 'Comment or photo');
    await typeComment(2, 'R');
    await waitForSavedAnswer(context, 2, { comment: 'R' });

    const elements = await listElementsRenderedBy(async () => {
      await typeComment(2, 'Ru');
      await waitForSavedAnswer(context, 2, { comment: 'Ru' });
    });

    expect(elements.map(({ type }) => type)).toEqual(['TextInput']);
  });
});
