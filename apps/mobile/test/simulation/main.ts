import { fork } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

const MAX_DEFAULT_WORKER_COUNT = 4;
const PROGRESS_INTERVAL_RUNS = 50;

function parseInteger(name, text, minValue) {
  if (!/^\d{1,9}$/.test(text) || Number(text) < minValue) {
    throw new Error(`--${name} ${text} is not an integer from ${minValue} to 999999999`);
  }
  return Number(text);
}

function parseOptions() {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: String(randomInt(100_000_000)) },
      runs: { type: 'string', default: '100' },
      workers: { type: 'string', default: String(Math.min(availableParallelism(), MAX_DEFAULT_WORKER_COUNT)) },
    },
  });
  return {
    firstSeed: parseInteger('seed', values.seed, 0),
    runCount: parseInteger('runs', values.runs, 1),
    workerCount: parseInteger('workers', values.workers, 1),
  };
}

/** Sends seeds to one child process until `getNextSeed` returns undefined. */
async function runWorker(getNextSeed, recordOutcome) {
  const worker = fork(path.join(__dirname, 'worker.ts'));
  const exit = once(worker, 'exit');
  for (let seed = getNextSeed(); seed !== undefined; seed = getNextSeed()) {
    worker.send(seed);
    const crash = exit.then(([exitCode]) => [
      { violation: `The worker exited with code ${exitCode} during seed ${seed}` },
    ]);
    const [outcome] = await Promise.race([once(worker, 'message'), crash]);
    recordOutcome(outcome);
  }
  if (worker.connected) worker.disconnect();
  await exit;
}

async function runSimulation() {
  const { firstSeed, runCount, workerCount } = parseOptions();
  const totals = { runCount: 0, stepCount: 0, submissionCount: 0 };
  let startedCount = 0;
  process.on('SIGINT', () => (process.exitCode = 130));

  function getNextSeed() {
    return startedCount < runCount && !process.exitCode ? firstSeed + startedCount++ : undefined;
  }

  function recordOutcome({ violation, stepCount, submissionCount }) {
    if (violation) {
      console.error(`\n${violation}\n`);
      process.exitCode = 1;
      return;
    }
    totals.runCount += 1;
    totals.stepCount += stepCount;
    totals.submissionCount += submissionCount;
    if (totals.runCount % PROGRESS_INTERVAL_RUNS === 0) console.log(`${totals.runCount} of ${runCount} runs passed`);
  }

  console.log(`Simulating seeds ${firstSeed} to ${firstSeed + runCount - 1}`);
  await Promise.all(
    Array.from({ length: Math.min(workerCount, runCount) }, () => runWorker(getNextSeed, recordOutcome)),
  );
  console.log(
    `${process.exitCode ? 'Stopped after' : 'No violation in'} ${totals.runCount} passed runs: ` +
      `${totals.stepCount} steps, ${totals.submissionCount} submissions, ${Math.round(process.uptime())} s`,
  );
}

runSimulation().catch((error) => {
  console.error(error.message);
  process.exitCode = 2;
});
