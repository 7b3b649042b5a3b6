import { describe, expect, onTestFinished, test } from 'vitest';
import { USER_MIGRATIONS } from '../../src/database/user-migrations';
import { runBackgroundTask } from '../../src/services/background-task';
import { listServerReports } from '../support/server';
import { createPhoto, MINUTE_MS } from './support/headless-phone';
import { UPLOAD_PUT } from './support/network-faults';
import { launchPhone, setUpMember, startStalledUpload } from './support/phones';
import { buildEvent } from './support/report-inputs';

const NO_EXPIRY = new AbortController().signal;

describe('in a process that the system started', () => {
  async function queueReportAndKillApp() {
    const { project, phone } = await setUpMember();
    await phone.setConnected(false);
    await phone.submitReport(buildEvent(project), [createPhoto()]);
    phone.device.process.kill();
    phone.device.isForeground.setValue(false);
    phone.device.network.setConnected(true);
    return { project, phone };
  }

  test('the task sends the queue', async () => {
    const { project, phone } = await queueReportAndKillApp();

    await runBackgroundTask(phone.startProcess(), NO_EXPIRY);

    expect(await listServerReports(project)).toHaveLength(1);
  });

  test('the task first applies the migrations of an app update', async () => {
    const { project, phone } = await queueReportAndKillApp();
    USER_MIGRATIONS.push(['update local_reports set revision = 7']);
    onTestFinished(() => void USER_MIGRATIONS.pop());

    await runBackgroundTask(phone.startProcess(), NO_EXPIRY);

    expect(await listServerReports(project)).toMatchObject([{ revision: 7 }]);
  });

  test('a task that has already expired sends nothing', async () => {
    const { project, phone } = await queueReportAndKillApp();

    await runBackgroundTask(phone.startProcess(), AbortSignal.abort());

    expect(await listServerReports(project)).toEqual([]);
  });

  test('the task makes no request when nobody is signed in', async () => {
    const phone = await launchPhone();

    await runBackgroundTask(phone.startProcess(), NO_EXPIRY);

    expect(phone.requests).toEqual([]);
  });
});

describe('at expiry during an upload', () => {
  async function startTaskDuringUpload({ isForeground }) {
    const { project, phone } = await setUpMember();
    const report = await startStalledUpload(phone, buildEvent(project));
    phone.device.isForeground.setValue(isForeground);
    const expiry = new AbortController();
    const task = runBackgroundTask(phone.loadServices, expiry.signal);
    await new Promise(setImmediate);
    return { phone, report, expiry, task };
  }

  test('the item waits with no attempt counted', async () => {
    const { phone, report, expiry, task } = await startTaskDuringUpload({ isForeground: false });

    expiry.abort();
    await task;
    await phone.advanceTime(10 * MINUTE_MS);

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'pending', attempts: 0 });
  });

  test.each([
    ['the next task', (phone) => runBackgroundTask(phone.loadServices, NO_EXPIRY)],
    ['a return to the foreground', (phone) => phone.device.isForeground.setValue(true)],
  ])('sending continues with %s', async (_name, resumeApp) => {
    const { phone, report, expiry, task } = await startTaskDuringUpload({ isForeground: false });
    expiry.abort();
    await task;

    await resumeApp(phone);
    await phone.waitUntilIdle();

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'sent' });
  });

  test('the transfer continues if the user has opened the app', async () => {
    const { phone, expiry } = await startTaskDuringUpload({ isForeground: true });

    expiry.abort();

    expect(phone.listRequests(UPLOAD_PUT)[0].signal.aborted).toBe(false);
  });
});
