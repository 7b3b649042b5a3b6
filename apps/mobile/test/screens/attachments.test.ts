import { MAX_ATTACHMENT_BYTES } from '@field-reporting/domain/attachments';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createSampleJpeg, createSamplePdf } from '../../dev/sample-files';
import { CAPTURE_TIMEOUT_MS } from '../../src/components/attachments/use-capture';
import { getAttachmentDirectory } from '../../src/services/attachments/storage';
import {
  chooseDocument,
  openAttachmentSheet,
  openCamera,
  pickFromSheet,
  pressDone,
  pressSheetButton,
  removeAttachment,
  takePhotos,
  waitForAttachmentCount,
} from '../page-objects/attachments';
import { openTab, pressButton, pressDialogButton } from '../page-objects/controls';
import { fillInNearMiss } from '../page-objects/event-form';
import { launchSignedInPhone } from '../page-objects/phone';
import { createMember, createProject, listServerReports, serverDatabase } from '../support/server';

async function openFilledForm() {
  const project = await createProject();
  const phone = await launchSignedInPhone(await createMember(project, 'technician'));
  await fillInNearMiss();
  return { project, phone, media: phone.systemUi.media };
}

/** Makes calls of `media[methodName]` wait for the returned function. */
function delayCalls(media, methodName) {
  const runMethod = media[methodName].bind(media);
  let resumeCalls;
  const delay = new Promise((resolve) => (resumeCalls = resolve));
  media[methodName] = jest.fn((...parameters) => delay.then(() => runMethod(...parameters)));
  return resumeCalls;
}

function createPhotos(photoCount) {
  return Array(photoCount).fill({ fileName: 'IMG.jpg', mime: 'image/jpeg', bytes: createSampleJpeg() });
}

function createPdf(fileName, sizeBytes = 0) {
  return { fileName, mime: 'application/pdf', bytes: createSamplePdf(sizeBytes) };
}

/** Waits until the report is sent. */
async function listSentMimes(project) {
  await screen.findAllByText(/EVT-0001/);
  const rows = await serverDatabase
    .selectFrom('attachments')
    .select('mime')
    .where('projectId', '=', project.id)
    .execute();
  return rows.map((row) => row.mime).sort();
}

describe('the camera', () => {
  test('sends several photos taken in a row', async () => {
    const { project } = await openFilledForm();

    await takePhotos(3);
    await pressButton('Submit');

    expect(await listSentMimes(project)).toHaveLength(3);
  });

  test('resizes a photo to 2,048 pixels at quality 0.8', async () => {
    const { media } = await openFilledForm();

    await takePhotos(1);

    expect(media.conversions).toEqual([{ width: 2048, height: 1536, quality: 0.8 }]);
  });

  test('turns the torch on', async () => {
    const { media } = await openFilledForm();
    await openCamera();

    fireEvent.press(await screen.findByRole('switch', { name: 'Torch' }));

    await waitFor(() => expect(media.isTorchOn).toBe(true));
  });

  test('keeps a slow capture when Done is pressed at once', async () => {
    const { project, media } = await openFilledForm();
    const finishCapture = delayCalls(media, 'capturePhoto');
    await openCamera();

    await pressSheetButton('Shutter');
    await pressSheetButton('Done');
    finishCapture();
    await waitFor(() => expect(screen.queryAllByTestId('viewfinder').length).toBe(0));
    await pressButton('Submit');

    expect(await listSentMimes(project)).toEqual(['image/jpeg']);
  });

  test('says that a capture which never ends has failed', async () => {
    const { phone, media } = await openFilledForm();
    phone.device.logError = jest.fn();
    delayCalls(media, 'capturePhoto');
    await openCamera();
    await pressSheetButton('Shutter');
    await pressSheetButton('Done');

    phone.device.clock.advanceTime(CAPTURE_TIMEOUT_MS);

    expect(await screen.findByText('The photo was not taken')).toBeOnTheScreen();
  });

  test('says that a photo was not stored on a full phone', async () => {
    const { phone } = await openFilledForm();
    phone.device.logError = jest.fn();
    await openCamera();
    phone.device.failWrites();

    await pressSheetButton('Shutter');

    expect(await screen.findByText(/IMG_.* could not be stored/)).toBeOnTheScreen();
  });
});

describe('Submit', () => {
  test('waits for a photo that is still being resized', async () => {
    const { project, media } = await openFilledForm();
    const finishResize = delayCalls(media, 'convertToJpeg');
    await pickFromSheet('Choose from library');

    await pressButton('Submit');
    await screen.findByText('Adding files: 1');
    finishResize();

    expect(await listSentMimes(project)).toEqual(['image/jpeg']);
  });

  test('stops when the photo that it waits for fails', async () => {
    const { project, phone, media } = await openFilledForm();
    media.convertToJpeg = () => Promise.reject(new Error('The image cannot be decoded'));
    const failResize = delayCalls(media, 'convertToJpeg');
    await pickFromSheet('Choose from library');

    await pressButton('Submit');
    failResize();
    await pressDialogButton('Close');
    await phone.getSession().sendAndSync();

    expect(await listServerReports(project)).toEqual([]);
  });

  test('omits a removed attachment', async () => {
    const { project } = await openFilledForm();
    await takePhotos(1);
    await chooseDocument();

    await removeAttachment('Photo 1');
    await waitForAttachmentCount(1);
    await pressButton('Submit');

    expect(await listSentMimes(project)).toEqual(['application/pdf']);
  });
});

describe('the pickers', () => {
  test('resize 20 library photos one at a time', async () => {
    const { media } = await openFilledForm();
    media.photos = createPhotos(20);
    const runningCounts = [];
    let runningCount = 0;
    media.convertToJpeg = async (uri) => {
      runningCounts.push(++runningCount);
      await new Promise((resolve) => setTimeout(resolve));
      runningCount--;
      return uri;
    };

    await pickFromSheet('Choose from library');
    await waitForAttachmentCount(20);

    expect(runningCounts).toEqual(Array(20).fill(1));
  });

  test('name the file that is over the limit of 20', async () => {
    const { media } = await openFilledForm();
    media.documents = [...Array(20).fill(createPdf('Permit.pdf')), createPdf('Extra.pdf')];

    await pickFromSheet(/^Pick a document/);

    expect(await screen.findByText('Extra.pdf is over the limit of 20 attachments.')).toBeOnTheScreen();
  });

  test('attach the other files when one is too large', async () => {
    const { media } = await openFilledForm();
    media.documents = [createPdf('Manual.pdf', MAX_ATTACHMENT_BYTES + 1), createPdf('Permit.pdf')];

    await pickFromSheet(/^Pick a document/);

    expect(await screen.findByText('Manual.pdf is larger than 25 MB.')).toBeOnTheScreen();
    expect(await screen.findByText('Permit.pdf')).toBeOnTheScreen();
  });

  test('open once for a double tap', async () => {
    const { media } = await openFilledForm();
    const finishPick = delayCalls(media, 'pickPhotos');
    await openAttachmentSheet();

    await pressSheetButton('Choose from library');
    await pressSheetButton('Choose from library');
    await pressDone();
    finishPick();
    await waitForAttachmentCount(1);

    expect(media.pickPhotos).toHaveBeenCalledTimes(1);
  });

  test('deliver the photos after Android has ended the app behind them', async () => {
    const { phone, media } = await openFilledForm();
    delayCalls(media, 'pickPhotos');
    await pickFromSheet('Choose from library');
    await waitFor(() => expect(media.pickPhotos).toHaveBeenCalled());

    media.undeliveredPhotos = createPhotos(2);
    await phone.restartApp();
    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Open Photo 2' })).toBeOnTheScreen();
  });
});

describe('the gallery', () => {
  /** Sends the form, and deletes the phone's own files as it goes offline. */
  async function openSentReportWithoutFiles({ project, phone }) {
    await pressButton('Submit');
    await listSentMimes(project);
    await phone.getSession().waitUntilIdle();
    const { files, network } = phone.device;
    const directory = getAttachmentDirectory(phone.getSession().user.id);
    for (const fileName of await files.listFileNames(directory)) await files.deleteFile(`${directory}/${fileName}`);
    network.setConnected(false);
    await phone.restartApp();
    await openTab('Report');
    await pressButton(/A spanner fell/);
  }

  test('pages through the photos in the viewer', async () => {
    await openFilledForm();
    await takePhotos(2);
    await pressButton('Open Photo 1');

    await pressButton('Next photo');

    expect(await within(screen.getByTestId('photo-viewer')).findByText('2 of 2')).toBeOnTheScreen();
  });

  test('opens a document under its own name', async () => {
    const { phone } = await openFilledForm();
    await chooseDocument();

    await pressButton('Open Permit to work.pdf');

    await waitFor(() => expect(phone.systemUi.openedFileNames).toEqual(['Permit to work.pdf']));
  });

  test("loads the server's thumbnail once the phone reconnects", async () => {
    const form = await openFilledForm();
    await takePhotos(1);
    await openSentReportWithoutFiles(form);
    await screen.findByText('Not downloaded');

    form.phone.device.network.setConnected(true);

    expect(await screen.findByTestId('thumbnail')).toBeOnTheScreen();
  });

  test('says that a document on the server needs coverage', async () => {
    const form = await openFilledForm();
    await chooseDocument();
    await openSentReportWithoutFiles(form);

    await pressButton('Open Permit to work.pdf');

    expect(await screen.findByText('Try again when there is coverage.')).toBeOnTheScreen();
  });
});
