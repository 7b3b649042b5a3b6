import { afterAll, expect, onTestFinished } from 'vitest';
import { readSignInCode } from '../../../../server/dev/read-sign-in-code';
import { createMember, createProject, server, serverDatabase } from '../../support/server';
import { createPhoto, HeadlessPhone, TIMEZONE } from './headless-phone';
import { stallRequest, UPLOAD_PUT } from './network-faults';

export const sharedServer = {
  ...server,
  database: serverDatabase,
  fetch,
  readSignInCode: (email, requestCode) => readSignInCode(server.outputFile, email, requestCode),
};

afterAll(() => serverDatabase.destroy());

/** Returns a phone whose app has not started. The test fails if the app logs an unexpected error. */
export function createPhone(targetServer = sharedServer) {
  const phone = new HeadlessPhone(targetServer);
  onTestFinished(() => {
    phone.disposeDevice();
    expect(phone.unexpectedErrors).toEqual([]);
  });
  return phone;
}

/** Returns a phone with nobody signed in. */
export async function launchPhone(targetServer = sharedServer) {
  const phone = createPhone(targetServer);
  await phone.launchApp();
  return phone;
}

/** Returns an idle, synced phone with an empty request log. */
export async function launchSignedInPhone(user, targetServer = sharedServer) {
  const phone = await launchPhone(targetServer);
  await phone.signIn(user);
  phone.requests = [];
  return phone;
}

/** Creates a project with one member, who is signed in on a phone. */
export async function setUpMember(role = 'technician') {
  const project = await createProject({ timezone: TIMEZONE });
  const user = await createMember(project, role);
  return { project, user, phone: await launchSignedInPhone(user) };
}

/** Submits `input` with a photo, and returns once that upload has stalled. Later uploads work. */
export async function startStalledUpload(phone, input) {
  phone.injectFault(UPLOAD_PUT, stallRequest, 1);
  const report = await phone.queueReport(input, [createPhoto()]);
  await expect.poll(() => phone.listRequests(UPLOAD_PUT)).toHaveLength(1);
  return report;
}
