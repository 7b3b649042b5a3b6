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
import { PHONE_COUNT, World } from './world';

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

async function runStep(world, { phoneIndex, fault, action, pauseMs }) {
  const phone = world.phones[phoneIndex];
  await phone.relaunchIfKilled();
  if (fault) await FAULTS[fault.name].run(world, phone, fault.parameters);
  await ALL_ACTIONS[action.name].run(world, phone, action.parameters);
  if (pauseMs === null) await phone.performAction(() => phone.waitUntilIdle());
  else await setTimeout(pauseMs);
  await world.deliverDelayedRequests(1);
  await checkDeliveryStates(world, phone);
  await checkEntryStates(world, phone);
}

/**
 * The user only signs in when asked, and taps Retry after regaining a project or abandoning an entry's edit.
 * The rest must happen by itself.
 */
async function drainQueue(world, phone, user) {
  if (phone.user !== user) await phone.signInAs(user);
  await phone.advanceTime(30 * MINUTE_MS);
  // A clock that was set back during the longest retry delay can double that delay.
  await phone.advanceTime(30 * MINUTE_MS);
  if (phone.session.needsSignIn.getValue()) await phone.signInAs(user);
  for (const item of [...world.listReports(phone, 'submitted'), ...world.listEntries(phone)]) {
    if (item.hasAbandonedEdit || phone.readDelivery(item)?.errorCode === 'not_a_member') await phone.retryReport(item);
  }
}

async function drainAndCheck(world) {
  await world.removeFaults();
  for (const phone of world.phones) {
    for (const user of new Set([phone.user, ...phone.knownUsers])) {
      await drainQueue(world, phone, user);
      await checkDeliveryStates(world, phone);
      await checkEntryStates(world, phone);
      checkQueueIsDrained(world, phone);
      checkEntriesAreDrained(world, phone);
      await checkLocalWork(world, phone);
      await checkSyncedData(world, phone);
    }
    if (phone.unexpectedErrors.length > 0) throw phone.unexpectedErrors[0];
  }
  await checkServerReports(world);
  await checkServerEntries(world);
  await checkServerAlerts(world);
}

/** Returns how many submissions the steps made. */
async function runSteps(server, steps) {
  const world = new World(server);
  try {
    await world.setUp();
    for (const step of steps) await runStep(world, step);
    await drainAndCheck(world);
    return world.reports.flatMap((report) => report.submittedVersions).length + world.entries.length;
  } finally {
    for (const phone of world.phones) phone.disposeDevice();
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
