import { setTimeout } from 'node:timers/promises';
import { inspect } from 'node:util';
import fc from 'fast-check';
import { MINUTE_MS } from '../services/support/headless-phone';
import { ACTIONS } from './actions';
import {
  checkDeliveryStates,
  checkLocalWork,
  checkQueueIsDrained,
  checkServerReports,
  checkSyncedData,
} from './checks';
import { ENTRY_ACTIONS } from './entry-actions';
import { checkEntriesAreDrained, checkEntryStates, checkServerAlerts, checkServerEntries } from './entry-checks';
import { FAULTS } from './faults';
import { PHONE_COUNT, SimulationRun } from './simulation-run';

const MAX_STEP_COUNT = 30;
const ALL_ACTIONS = { ...ACTIONS, ...ENTRY_ACTIONS };

/** Generates `{ name, parameters }` for one of `definitions`. */
function createChoiceArbitrary(definitions) {
  const choices = Object.entries(definitions).map(([name, { weight, parameters }]) => ({
    weight,
    arbitrary: fc.record(parameters).map((values) => ({ name, parameters: { ...values } })),
  }));
  return fc.oneof(...choices);
}

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  fault: fc.option(createChoiceArbitrary(FAULTS), { freq: 3 }),
  action: createChoiceArbitrary(ALL_ACTIONS),
  // Null waits until the phone is idle. A number lets the next step begin while the phone is still sending.
  pauseMs: fc.option(fc.nat(15), { freq: 2 }),
});

function formatStep({ phoneIndex, fault, action, pauseMs }) {
  const calls = [fault, action]
    .filter(Boolean)
    .map(({ name, parameters }) => `${name} ${inspect(parameters, { breakLength: Infinity })}`);
  return `  phone ${phoneIndex}: ${calls.join(', ')}, then wait ${pauseMs === null ? 'until idle' : `${pauseMs} ms`}`;
}

async function runStep(simulation, { phoneIndex, fault, action, pauseMs }) {
  const phone = simulation.phones[phoneIndex];
  await phone.relaunchIfKilled();
  if (fault) await FAULTS[fault.name].run(simulation, phone, fault.parameters);
  await ALL_ACTIONS[action.name].run(simulation, phone, action.parameters);
  if (pauseMs === null) await phone.performAction(() => phone.waitUntilIdle());
  else await setTimeout(pauseMs);
  await simulation.deliverDelayedRequests(1);
  await checkDeliveryStates(simulation, phone);
  await checkEntryStates(simulation, phone);
}

/**
 * The user only signs in when asked, and taps Retry after regaining a project or abandoning an entry's edit.
 * The rest must happen by itself.
 */
async function drainQueue(simulation, phone, user) {
  if (phone.user !== user) await phone.signInAs(user);
  await phone.advanceTime(30 * MINUTE_MS);
  // A clock that was set back during the longest retry delay can double that delay.
  await phone.advanceTime(30 * MINUTE_MS);
  if (phone.session.needsSignIn.getValue()) await phone.signInAs(user);
  for (const item of [...simulation.listReports(phone, 'submitted'), ...simulation.listEntries(phone)]) {
    if (item.hasAbandonedEdit || phone.readDelivery(item)?.errorCode === 'not_a_member') await phone.retryReport(item);
  }
}

async function drainAndCheck(simulation) {
  await simulation.removeFaults();
  for (const phone of simulation.phones) {
    for (const user of new Set([phone.user, ...phone.knownUsers])) {
      await drainQueue(simulation, phone, user);
      await checkDeliveryStates(simulation, phone);
      await checkEntryStates(simulation, phone);
      checkQueueIsDrained(simulation, phone);
      checkEntriesAreDrained(simulation, phone);
      await checkLocalWork(simulation, phone);
      await checkSyncedData(simulation, phone);
    }
    if (phone.unexpectedErrors.length > 0) throw phone.unexpectedErrors[0];
  }
  await checkServerReports(simulation);
  await checkServerEntries(simulation);
  await checkServerAlerts(simulation);
}

/** Returns how many submissions the steps made. */
async function runSteps(server, steps) {
  const simulation = new SimulationRun(server);
  try {
    await simulation.setUp();
    for (const step of steps) await runStep(simulation, step);
    await drainAndCheck(simulation);
    return simulation.reports.flatMap((report) => report.submittedVersions).length + simulation.entries.length;
  } finally {
    for (const phone of simulation.phones) phone.disposeDevice();
  }
}

/**
 * Runs the one sequence that `seed` generates, and returns its counts. A violation is shrunk for the rest of
 * `timeLimitMs`, and then thrown.
 */
export async function simulateRun(server, seed, timeLimitMs) {
  let counts;
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 1, maxLength: MAX_STEP_COUNT, size: 'max' }),
    async (steps) => {
      counts = { stepCount: steps.length, submissionCount: await runSteps(server, steps) };
    },
  );
  const result = await fc.check(property, {
    seed,
    numRuns: 1,
    unbiased: true,
    interruptAfterTimeLimit: timeLimitMs,
  });
  if (!result.failed) return counts;

  const outcome = result.counterexample
    ? `violates the guarantee with these steps:\n${result.counterexample[0].map(formatStep).join('\n')}`
    : `did not end within ${timeLimitMs} ms.`;
  throw new Error(`Seed ${seed} ${outcome}\nRepeat it with: npm run simulate -- --seed ${seed} --runs 1`, {
    cause: result.errorInstance,
  });
}
