import { expect, test } from 'vitest';
import { createPhoto } from './support/headless-phone';
import { ANY_REQUEST, respondWithHtml } from './support/network-faults';
import { setUpMember } from './support/phones';
import { buildEvent } from './support/report-inputs';

async function sendPhoto() {
  const { project, user, phone } = await setUpMember();
  const photo = createPhoto();
  const { attachmentIds } = await phone.submitReport(buildEvent(project), [photo]);
  return {
    user,
    phone,
    photo,
    request: { path: `/projects/${project.id}/attachments/${attachmentIds[0]}`, sizeBytes: photo.length },
  };
}

test('downloads a file after refreshing an expired token', async () => {
  const { user, phone, photo, request } = await sendPhoto();
  phone.setAccessToken(user, 'expired');

  expect(await phone.session.api.downloadFile(request)).toEqual(photo);
});

test("rejects a captive portal's page as the file", async () => {
  const { phone, request } = await sendPhoto();
  phone.injectFault(ANY_REQUEST, respondWithHtml(200));

  await expect(phone.session.api.downloadFile(request)).rejects.toMatchObject({ code: 'unexpected_response' });
});
