import { createCrew } from '../services/support/crew';
import { setProjectRole } from '../services/support/server-data';
import { SimulatedPhone } from './simulated-phone';

export const PHONE_COUNT = 2;
const PROJECT_COUNT = 2;

/** Wraps around, so that any generated `index` is valid. Returns undefined when `items` is empty. */
export function pickItem(items, index) {
  return items[index % items.length];
}

/** One run's organisation, phones and model. */
export class SimulationRun {
  phones = [];
  /** Every `ModelReport` that a user has started. */
  reports = [];
  /** `{ id, phone, author, report, change, photos, state }` for each submitted follow-up entry, in queue order. */
  entries = [];
  /** `{ remainingStepCount, sendRequest }` for each request that the network is delaying. */
  delayedRequests = [];
  /** `{ project, user }` for each membership that a fault has removed. */
  removedMemberships = [];

  constructor(server) {
    this.server = server;
  }

  async setUp() {
    Object.assign(this, await createCrew(this.server.database, PROJECT_COUNT));
    for (const user of this.users.slice(0, PHONE_COUNT)) {
      const phone = new SimulatedPhone(this.server);
      this.phones.push(phone);
      phone.project = this.projects[0];
      await phone.launchApp();
      await phone.signInAs(user);
    }
  }

  /** Returns the reports that the phone's current user wrote on it. */
  listReports(phone, ...states) {
    return this.reports.filter(
      (report) => report.phone === phone && report.author === phone.user && states.includes(report.state),
    );
  }

  /** Returns the entries that the phone's current user submitted on it, and has neither edited nor deleted. */
  listEntries(phone) {
    return this.entries.filter(
      (entry) => entry.phone === phone && entry.author === phone.user && entry.state === 'submitted',
    );
  }

  async deliverDelayedRequests(elapsedStepCount) {
    for (const request of this.delayedRequests) request.remainingStepCount -= elapsedStepCount;
    const dueRequests = this.delayedRequests.filter((request) => request.remainingStepCount <= 0);
    this.delayedRequests = this.delayedRequests.filter((request) => request.remainingStepCount > 0);
    // Nobody is waiting for these responses any more.
    await Promise.allSettled(dueRequests.map(async ({ sendRequest }) => (await sendRequest()).arrayBuffer()));
  }

  async restoreMemberships() {
    for (const { project, user } of this.removedMemberships.splice(0)) {
      await setProjectRole(this.server, project, user, user.role);
    }
  }

  /** Leaves the clocks wrong and the apps running, since delivery must not depend on a restart. */
  async removeFaults() {
    for (const phone of this.phones) {
      phone.clearFaults();
      phone.device.restoreWrites();
      phone.device.isKeychainLocked = false;
      phone.device.process.killAfterCalls(Infinity);
      await phone.performAction(() => phone.setConnected(true));
    }
    await this.restoreMemberships();
    await this.deliverDelayedRequests(Infinity);
  }
}
