import { expect, test } from 'vitest';
import { loadAttachmentUri, MAX_DOWNLOADED_ORIGINAL_COUNT } from '../../src/services/attachments/downloads';
import { getDownloadDirectory } from '../../src/services/attachments/storage';
import { createMember } from '../support/server';
import { createPhoto } from './support/headless-phone';
import { launchSignedInPhone, setUpMember } from './support/phones';
import { buildEvent } from './support/report-inputs';

const DOWNLOAD = /^GET \/projects\/.*\/attachments\//;

/** A technician sends a photo, and a QHSSE user signs in on `phone`. */
async function setUpSentPhoto() {
  const { project, phone: authorPhone } = await setUpMember();
  const bytes = createPhoto();
  const [attachment] = (await authorPhone.submitReport(buildEvent(project), [bytes])).attachments;
  const user = await createMember(project, 'qhsse');
  const phone = await launchSignedInPhone(user);

  async function loadPhoto(targetPhone, size = 'original') {
    const uri = await loadAttachmentUri(targetPhone.session, { projectId: project.id, attachment, size });
    return targetPhone.device.files.readBytes(uri);
  }
  return { project, phone, authorPhone, bytes, loadPhoto, directory: getDownloadDirectory(user.id, project.id) };
}

test("uses the author's own file without a request", async () => {
  const { authorPhone, loadPhoto } = await setUpSentPhoto();

  await loadPhoto(authorPhone);

  expect(authorPhone.listRequests(DOWNLOAD)).toEqual([]);
});

test("downloads another user's photo", async () => {
  const { phone, bytes, loadPhoto } = await setUpSentPhoto();

  expect(await loadPhoto(phone)).toEqual(bytes);
});

test('downloads a smaller file for a thumbnail', async () => {
  const { phone, bytes, loadPhoto } = await setUpSentPhoto();

  const thumbnail = await loadPhoto(phone, 'thumbnail');

  expect(thumbnail.length).toBeLessThan(bytes.length);
});

test.each([
  ['thumbnail', ['Content-Type', 'Content-Length']],
  ['original', ['Content-Type']],
])('rejects a truncated %s whose response has the headers %j', async (size, headerNames) => {
  const { phone, loadPhoto } = await setUpSentPhoto();
  phone.injectFault(DOWNLOAD, async (url, init, sendRequest) => {
    const response = await sendRequest(url, init);
    const headers = headerNames.map((name) => [name, response.headers.get(name)]);
    return new Response((await response.arrayBuffer()).slice(0, 100), { headers });
  });

  await expect(loadPhoto(phone, size)).rejects.toMatchObject({ code: 'network' });
});

test('keeps a downloaded photo for an offline restart', async () => {
  const { phone, bytes, loadPhoto } = await setUpSentPhoto();
  await loadPhoto(phone);

  await phone.setConnected(false);
  phone.device.files.clearCache();
  await phone.restartApp();

  expect(await loadPhoto(phone)).toEqual(bytes);
});

test("does not give one user's download to the phone's next user", async () => {
  const { phone, project, loadPhoto } = await setUpSentPhoto();
  await loadPhoto(phone);

  await phone.signIn(await createMember(project, 'technician'));

  await expect(loadPhoto(phone)).rejects.toMatchObject({ status: 404 });
});

test('deletes earlier originals once their count reaches the limit', async () => {
  const { phone, directory, loadPhoto } = await setUpSentPhoto();
  const { files } = phone.device;
  for (let index = 0; index < MAX_DOWNLOADED_ORIGINAL_COUNT; index++) {
    await files.moveFromCache(files.writeCacheFile(createPhoto()), `${directory}/${index}.original`);
  }

  await loadPhoto(phone);

  expect(await files.listFileNames(directory)).toHaveLength(1);
});
