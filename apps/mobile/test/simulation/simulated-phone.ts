import { DiskFullError } from '../../dev/fake-device';
import { NetworkError } from '../../src/api/errors';
import { ItemLockedError } from '../../src/services/edits';
import { HeadlessPhone, MINUTE_MS } from '../services/support/headless-phone';
import { dropResponse } from '../services/support/network-faults';
import { SESSION_REQUEST } from './faults';

const MAX_ATTEMPT_COUNT = 8;
const MAX_SIGN_IN_ATTEMPTS = 10;
/** The errors that the app shows to its user as "this did not work". */
const REFUSALS = [DiskFullError, ItemLockedError, NetworkError];

/** A phone whose process can be killed, or whose writes can fail, in the middle of any action. */
export class SimulatedPhone extends HeadlessPhone {
  user = null;
  project = null;
  /** Everyone who has signed in on this phone. */
  knownUsers = new Set();

  async relaunchIfKilled() {
    if (!this.device.process.isKilled.getValue()) return;
    this.device.restoreWrites();
    await this.launchApp();
  }

  /** Returns false when the process was killed first, in which case `task` never ends. */
  waitUnlessKilled(task) {
    const { isKilled } = this.device.process;
    return new Promise((resolve, reject) => {
      if (isKilled.getValue()) resolve(false);
      const unsubscribe = isKilled.subscribe(() => resolve(false));
      task.then(() => resolve(true), reject).finally(unsubscribe);
    });
  }

  /** Returns whether the app acknowledged the action. If the app is killed meanwhile, the user opens it and repeats. */
  async performAction(runAction) {
    try {
      let isAcknowledged = false;
      while (!isAcknowledged) {
        await this.relaunchIfKilled();
        isAcknowledged = await this.waitUnlessKilled(runAction(this.session));
      }
      return true;
    } catch (error) {
      if (REFUSALS.some((errorClass) => error instanceof errorClass)) return false;
      throw error;
    }
  }

  async signInAs(user) {
    this.device.network.setConnected(true);
    this.user = user;
    this.knownUsers.add(user);
    for (let attemptCount = 0; attemptCount < MAX_SIGN_IN_ATTEMPTS; attemptCount++) {
      if (await this.performAction(() => this.signIn(user))) return;
    }
    throw new Error(`The ${user.role} could not sign in within ${MAX_SIGN_IN_ATTEMPTS} attempts`);
  }

  /** Loses every response until the item that `submitItem` queues has failed. Returns the result of `submitItem`. */
  async exhaustAttempts(submitItem) {
    this.injectFault(SESSION_REQUEST, dropResponse);
    const result = await submitItem();
    await this.performAction(() => this.waitUntilIdle());
    for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
      await this.performAction(() => this.advanceTime(30 * MINUTE_MS));
    }
    this.clearFaults();
    return result;
  }

  /** Reads a user's database from outside the app, so that no injected fault applies. */
  readRows(user, sql) {
    const [result] = this.device.sqlite.databases.get(`${user.id}.db`).exec(sql);
    return result?.values ?? [];
  }

  readSyncedItems(tableName) {
    return this.readRows(this.user, `select data from ${tableName}`).map(([data]) => JSON.parse(data));
  }

  /** Returns the state that the Upload queue screen would show for a report or entry, or undefined if it is not queued. */
  readDelivery(item) {
    const rows = this.readRows(item.author, `select id, state, last_error ->> 'code', is_alert_sent from queue_items`);
    return rows
      .map(([id, state, errorCode, isAlertSent]) => ({ id, state, errorCode, isAlertSent }))
      .find(({ id }) => id === item.id);
  }
}
