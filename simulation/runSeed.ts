/** One run: several phones write under faults, then everything settles and is checked. */
import { setTimeout as sleep } from 'node:timers/promises';

import { DAY_MS } from '@/domain/time';
import { rebaseOnServerRecord } from '@/services/outbox/conflicts';

import type { Backend } from './Backend';
import { Faults } from './Faults';
import { waitUntil } from './processes';
import { Random } from './Random';
import { CREW_ID, SimulatedPhone, USER_IDS } from './SimulatedPhone';
import { settleAndCheck } from './stateChecks';
import type { Submission } from './submission';
import { submitForm, type FormName } from './workload';
import { checkOwnRedsShown } from './writeChecks';

const FORM_WEIGHTS: Record<FormName, number> = {
  hazardAssessment: 2,
  redTag: 1,
  relaxedTag: 5,
  inspection: 1,
  stockMovement: 8,
  workPackEdit: 8,
  checkIn: 1,
};
/** Crew lack the permission for a stock movement, so the server refuses those. */
const CREW_FORM_WEIGHTS = {
  hazardAssessment: 3,
  redTag: 1,
  inspection: 2,
  checkIn: 3,
  stockMovement: 1,
};
const EVENT_WEIGHTS = {
  submitForms: 160,
  reapplyConflict: 40,
  disconnect: 6,
  reconnect: 10,
  moveClock: 3,
  switchUser: 2,
  revokeSession: 1,
  killApp: 2,
};
/** A user waits while a connected phone has this backlog, so that sending keeps pace with faults. */
const MAX_BACKLOG = 100;
const BACKLOG_PAUSE_MS = 1000;
const MAX_PAUSE_MS = 40;
/** A longer run submits more forms between events, or logins and restarts would take most of its time. */
const WRITES_PER_BURST_STEP = 1000;
const PROGRESS_INTERVAL_MS = 30_000;
const TIMEOUT_PER_WRITE_MS = 1000;

export interface SeedOptions {
  seed: number;
  phoneCount: number;
  writeCount: number;
  /** Server failures, spread evenly over the writes. */
  outages?: (() => Promise<void>)[];
}

export interface RunResult {
  violations: string[];
  counts: Record<string, number>;
}

async function reapplyConflict(phone: SimulatedPhone, ledger: Submission[]): Promise<void> {
  const item = phone.items.find(
    ({ state, userId }) => state === 'conflict' && userId === phone.userId,
  );
  if (!item) return;
  // The Conflict screen shows the server's values beside the user's.
  for (const { edit } of ledger) {
    if (
      edit &&
      item.payload[edit.field] === edit.value &&
      item.changedFields.includes(edit.field)
    ) {
      edit.seenValues.add(item.serverRecord?.[edit.field]);
    }
  }
  await phone.attemptTask(({ outboxService }) =>
    outboxService.replaceConflict(item, rebaseOnServerRecord(item)),
  );
}

async function runEvent(
  phone: SimulatedPhone,
  random: Random,
  ledger: Submission[],
  burstSize: number,
): Promise<void> {
  async function submitForms(): Promise<void> {
    for (let index = 0; index < burstSize; index += 1) {
      const formName =
        phone.userId === CREW_ID
          ? random.pickWeighted(CREW_FORM_WEIGHTS)
          : random.pickWeighted(FORM_WEIGHTS);
      await submitForm(phone, formName, random, ledger);
    }
  }
  const event = random.pickWeighted(EVENT_WEIGHTS);
  const handlers: Record<typeof event, () => unknown> = {
    submitForms,
    reapplyConflict: () => reapplyConflict(phone, ledger),
    disconnect: () => phone.setConnected(false),
    reconnect: () => phone.setConnected(true),
    moveClock: () => (phone.clockOffsetMs = random.drawInteger(-9, 9) * DAY_MS),
    switchUser: () => (phone.userId = random.pickItem(USER_IDS)),
    revokeSession: () =>
      phone.attemptTask(({ api }) =>
        api.send(phone.userId, { method: 'POST', path: '/auth/logout' }),
      ),
    killApp: () => phone.killApp(),
  };
  phone.faults.countEvent(event);
  await handlers[event]();
}

function countOutboxStates(phones: SimulatedPhone[]): void {
  for (const phone of phones) {
    for (const { state, lastError } of phone.items) {
      const cause = state === 'failed' ? ` ${lastError?.code}` : '';
      phone.faults.countEvent(`items ${state === 'pending' ? 'held' : state}${cause}`);
    }
  }
}

export async function runSeed(backend: Backend, options: SeedOptions): Promise<RunResult> {
  const { seed, phoneCount, writeCount, outages = [] } = options;
  const rootRandom = new Random(String(seed));
  const timeoutMs = 60_000 + writeCount * TIMEOUT_PER_WRITE_MS;
  const burstSize = Math.ceil(writeCount / WRITES_PER_BURST_STEP);
  const counts: Record<string, number> = {};
  const ledger: Submission[] = [];
  const violations = new Set<string>();
  const countConfirmed = (): number => ledger.filter(({ isConfirmed }) => isConfirmed).length;
  const phones = Array.from({ length: phoneCount }, (_, index) => {
    const faults = new Faults(rootRandom.createChild(`faults-${index}`), counts, burstSize);
    const userId = USER_IDS[index % USER_IDS.length] ?? '';
    return new SimulatedPhone(`phone-${index}`, backend.url, faults, userId);
  });

  async function runPhone(phone: SimulatedPhone): Promise<void> {
    const random = rootRandom.createChild(phone.name);
    const deadline = Date.now() + timeoutMs;
    await phone.pullRecords();
    phone.faults.isEnabled = true;
    while (countConfirmed() < writeCount) {
      if (Date.now() > deadline) throw new Error(`timeout of ${timeoutMs} ms in ${phone.name}`);
      await sleep(Math.random() * MAX_PAUSE_MS);
      if (!(await phone.prepareSession())) {
        phone.setConnected(true);
        continue;
      }
      checkOwnRedsShown(phone, ledger).forEach((violation) => violations.add(violation));
      const ownItems = phone.listSendableItems().filter((item) => item.userId === phone.userId);
      if (phone.isConnected && ownItems.length > MAX_BACKLOG) await sleep(BACKLOG_PAUSE_MS);
      else await runEvent(phone, random, ledger, burstSize);
    }
    // The last backlog is sent under faults too.
    phone.setConnected(true);
    await phone.sendOutbox();
    phone.faults.isEnabled = false;
  }

  async function runOutages(): Promise<void> {
    for (const [index, runOutage] of outages.entries()) {
      const dueCount = (writeCount * (index + 1)) / (outages.length + 1);
      await waitUntil(`${dueCount} writes exist`, () => ledger.length >= dueCount, timeoutMs);
      await runOutage();
    }
  }

  const progressTimer = setInterval(() => {
    const backlogs = phones.map((phone) => phone.listSendableItems().length);
    console.log(`  ${countConfirmed()} writes confirmed; backlogs ${backlogs.join(', ')}`);
  }, PROGRESS_INTERVAL_MS);
  try {
    await Promise.all([...phones.map(runPhone), runOutages()]);
    const finalViolations = await settleAndCheck(backend, phones, ledger);
    countOutboxStates(phones);
    counts.confirmedWrites = countConfirmed();
    return { violations: [...violations, ...finalViolations], counts };
  } finally {
    clearInterval(progressTimer);
    phones.forEach((phone) => phone.killApp());
  }
}
