/** A backup is restored by the steps in docs/deploying.md while a phone is offline. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createUpdate } from '@/services/outbox/writeDefinition';

import { listAuditRows } from './auditRows';
import type { Backend } from './Backend';
import { Faults } from './Faults';
import { runCommand } from './processes';
import { Random } from './Random';
import type { RunResult } from './runSeed';
import { SimulatedPhone, USER_IDS } from './SimulatedPhone';
import { settleAndCheck } from './stateChecks';
import type { Submission } from './submission';
import { submitForm, type FormName } from './workload';

const FORM_NAMES: FormName[] = [
  'hazardAssessment',
  'inspection',
  'redTag',
  'stockMovement',
  'checkIn',
];

async function createBackup(backend: Backend, directory: string): Promise<void> {
  const dumpOptions = ['--format', 'custom', '--file', 'putlog.dump', backend.databaseUrl];
  await runCommand('pg_dump', dumpOptions, { cwd: directory });
  await runCommand('tar', ['-C', backend.mediaDirectory, '-cf', join(directory, 'media.tar'), '.']);
}

async function restoreBackup(backend: Backend, directory: string): Promise<void> {
  await backend.destroy();
  await backend.createEmptyStorage();
  const restoreOptions = ['--no-owner', '--dbname', backend.databaseUrl, 'putlog.dump'];
  await runCommand('pg_restore', restoreOptions, { cwd: directory });
  await runCommand('tar', ['-C', backend.mediaDirectory, '-xf', join(directory, 'media.tar')]);
  await backend.runModule('putlog', 'rotate-sync-epoch');
  await backend.startApi();
}

async function getLatestRevision(backend: Backend): Promise<number> {
  return (await listAuditRows(backend)).at(-1)?.revision ?? 0;
}

/** The ledger does not record this edit; `runRestore` checks its result. */
async function editWorkPack({ runtime }: SimulatedPhone, id: string, scope: string): Promise<void> {
  const workPack = runtime.records.getRecords('work-packs').get(id);
  if (!workPack) throw new Error(`work pack ${id} is not on the phone`);
  await runtime.outboxService.enqueueWrites([createUpdate('work-packs', workPack, { scope })]);
}

export async function runRestore(backend: Backend): Promise<RunResult> {
  const random = new Random('restore');
  const ledger: Submission[] = [];
  const createPhone = (name: string, userId: string): SimulatedPhone =>
    new SimulatedPhone(name, backend.url, new Faults(random, {}), userId);
  const phone = createPhone('offline-phone', USER_IDS[0]);
  const otherPhone = createPhone('other-phone', USER_IDS[1]);
  const phones = [phone, otherPhone];
  const directory = await mkdtemp(join(tmpdir(), 'putlog-backup-'));

  async function sendForms(sender: SimulatedPhone): Promise<void> {
    await sender.pullRecords();
    for (const formName of FORM_NAMES) await submitForm(sender, formName, random, ledger);
    await sender.sendOutbox();
    await sender.pullRecords();
  }

  try {
    await Promise.all(phones.map(sendForms));
    const [ownId = '', sharedId = ''] = phone.runtime.records.getRecords('work-packs').keys();
    await createBackup(backend, directory);
    await sendForms(phone);
    await editWorkPack(phone, ownId, 'Sent after the backup');
    await sendForms(phone);
    await editWorkPack(otherPhone, sharedId, 'Sent after the backup');
    await otherPhone.sendOutbox();
    await phone.pullRecords();
    const cursor = await getLatestRevision(backend);
    phone.setConnected(false);
    await editWorkPack(phone, ownId, 'Unsent at the restore');
    // Its baseRevision is one that the restore removes. It must become a Conflict.
    await editWorkPack(phone, sharedId, 'Unsent at the restore');

    await restoreBackup(backend, directory);
    await otherPhone.pullRecords();
    await otherPhone.sendOutbox();
    await editWorkPack(otherPhone, sharedId, 'Written after the restore');
    do await sendForms(otherPhone);
    while ((await getLatestRevision(backend)) <= cursor && ledger.length < 200);
    const hasPassedCursor = (await getLatestRevision(backend)) > cursor;
    phone.setConnected(true);
    await phone.pullRecords();

    const violations = await settleAndCheck(backend, phones, ledger);
    if (!hasPassedCursor) violations.push(`the new counter did not pass the cursor, ${cursor}`);
    const expectedScopes = {
      [ownId]: 'Unsent at the restore',
      [sharedId]: 'Written after the restore',
    };
    for (const [id, expectedScope] of Object.entries(expectedScopes)) {
      const scope = phone.runtime.cache.getRecords('work-packs').get(id)?.scope;
      if (scope !== expectedScope) violations.push(`${id} has "${scope}", not "${expectedScope}"`);
    }
    return { violations, counts: { confirmedWrites: ledger.length } };
  } finally {
    phones.forEach((simulatedPhone) => simulatedPhone.killApp());
    await rm(directory, { recursive: true });
  }
}
