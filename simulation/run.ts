/** The command line of the simulation. docs/sync.md describes it. */
import { parseArgs } from 'node:util';

import { requireServerPackages } from '../dev/python';
import { Backend } from './Backend';
import { Cluster } from './Cluster';
import { runRestore } from './runRestore';
import { runSeed, type RunResult } from './runSeed';

const DEFAULT_SEEDS = ['1', '2', '3'];
const MAX_PRINTED_VIOLATIONS = 10;
const OUTAGE_ROUND_COUNT = 3;

const { values: options } = parseArgs({
  options: {
    seed: { type: 'string', multiple: true },
    writes: { type: 'string', default: '120' },
    phones: { type: 'string', default: '3' },
    outages: { type: 'boolean', default: false },
  },
});

function listOutages(backend: Backend, cluster: Cluster): (() => Promise<void>)[] {
  async function restartApi(): Promise<void> {
    console.log('  killing the API process');
    await backend.killApi();
    await backend.startApi();
  }
  async function restartDatabase(): Promise<void> {
    console.log('  crashing PostgreSQL');
    await cluster.crashAndRestart();
    await backend.waitUntilReady();
  }
  return Array.from({ length: OUTAGE_ROUND_COUNT }, () => [restartApi, restartDatabase]).flat();
}

/** Prints the scenario's result, and returns whether it passed. */
async function runScenario(name: string, scenario: () => Promise<RunResult>): Promise<boolean> {
  const startedAt = Date.now();
  const { violations, counts } = await scenario().catch((error: Error): RunResult => ({
    violations: [String(error.stack)],
    counts: {},
  }));
  const isPassed = violations.length === 0;
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(
    `${isPassed ? 'PASS' : 'FAIL'} ${name}: ${seconds} s, ${violations.length} violations`,
  );
  console.log(
    `  ${Object.entries(counts)
      .sort()
      .map((entry) => entry.join(' '))
      .join(', ')}`,
  );
  violations.slice(0, MAX_PRINTED_VIOLATIONS).forEach((violation) => console.log(`  ${violation}`));
  return isPassed;
}

async function runScenarios(): Promise<boolean[]> {
  const cluster = options.outages ? await Cluster.start() : undefined;
  const backend = await Backend.create(
    cluster?.url ?? process.env.DATABASE_URL ?? 'postgresql://localhost',
  );
  const cleanUp = (): Promise<void> => backend.destroy().finally(() => cluster?.remove());
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void cleanUp().finally(() => process.exit(1)));
  }
  try {
    await backend.startWithDemoSite();
    const results: boolean[] = [];
    if (!options.seed) results.push(await runScenario('restore', () => runRestore(backend)));
    for (const seed of options.seed ?? DEFAULT_SEEDS) {
      const seedOptions = {
        seed: Number(seed),
        phoneCount: Number(options.phones),
        writeCount: Number(options.writes),
        outages: cluster && listOutages(backend, cluster),
      };
      results.push(await runScenario(`seed ${seed}`, () => runSeed(backend, seedOptions)));
    }
    return results;
  } finally {
    await cleanUp();
  }
}

requireServerPackages();
void runScenarios().then((results) => {
  const failedCount = results.filter((isPassed) => !isPassed).length;
  console.log(`${results.length - failedCount} passed, ${failedCount} failed`);
  // A failed scenario can leave phones running.
  process.exit(failedCount > 0 ? 1 : 0);
});
