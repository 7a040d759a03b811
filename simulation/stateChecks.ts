/** Compares the server's final records and files with the phones and the ledger. */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import type { EntityName, RecordEnvelope, Schemas } from '@/types/api';

import { projectId } from '../dev/demoSite.json';
import { listAuditRows } from './auditRows';
import type { Backend } from './Backend';
import type { SimulatedPhone } from './SimulatedPhone';
import type { Submission } from './submission';
import { hashBytes } from './workload';
import {
  checkNoLostUpdate,
  checkNoUnseenRedCleared,
  checkStoredOnce,
  indexAuditRows,
  type Outcome,
} from './writeChecks';

async function fetchAllRecords(
  { runtime, userId }: SimulatedPhone,
  entity: string,
  recent: boolean,
): Promise<Map<string, RecordEnvelope>> {
  const records = new Map<string, RecordEnvelope>();
  for (let page = { cursor: 0, hasMore: true, items: [] as RecordEnvelope[] }; page.hasMore;) {
    const query = { projectId, recent, since: page.cursor, limit: 5000 };
    page = await runtime.api.fetchJson(userId, { method: 'GET', path: `/${entity}`, query });
    page.items.forEach((record) => records.set(record.id, record));
  }
  return records;
}

/** The cache holds the whole recent window, and nothing that differs from the server's copy. */
async function checkCache(phone: SimulatedPhone): Promise<string[]> {
  const { api, cache } = phone.runtime;
  const request = { method: 'GET', path: `/projects/${projectId}/revisions` } as const;
  const { revisions } = await api.fetchJson<Schemas['ProjectRevisions']>(phone.userId, request);
  const violations: string[] = [];
  for (const entity of Object.keys(revisions).filter((name) => name !== 'projects')) {
    const cached = cache.getRecords(entity as EntityName);
    const stored = await fetchAllRecords(phone, entity, false);
    const isComplete = stored.size === cached.size;
    const required = isComplete ? stored : await fetchAllRecords(phone, entity, true);
    for (const id of new Set([...required.keys(), ...cached.keys()])) {
      if (isDeepStrictEqual(cached.get(id), stored.get(id))) continue;
      const copies = JSON.stringify({ cached: cached.get(id), stored: stored.get(id) });
      violations.push(`${phone.name} has another ${entity}/${id} than the server: ${copies}`);
    }
  }
  return violations;
}

async function checkFiles(backend: Backend, { ledger, auditRows }: Outcome): Promise<string[]> {
  const listRows = indexAuditRows(auditRows);
  const violations: string[] = [];
  for (const { fileHashes } of ledger.filter((submission) => listRows(submission).length > 0)) {
    for (const [key, expectedHash] of Object.entries(fileHashes)) {
      const path = join(backend.mediaDirectory, key.slice(0, 2), key);
      const hash = await readFile(path).then(hashBytes, () => 'none');
      if (hash !== expectedHash) violations.push(`file ${key} has hash ${hash} on the server`);
    }
  }
  return violations;
}

/** Each scaffold's balance must count every issue and return once. */
async function checkStockBalances(backend: Backend): Promise<string[]> {
  const rows = await backend.queryRows<object>(`
    SELECT scaffold_id, item_id, total, balance.qty_by_item_id -> item_id AS balance
    FROM (
      SELECT project_id, scaffold_id, line ->> 'itemId' AS item_id,
        sum((line ->> 'qty')::int * CASE movement_type WHEN 'issue' THEN 1 ELSE -1 END) AS total
      FROM inventory_movements, jsonb_array_elements(materials) AS line
      WHERE scaffold_id IS NOT NULL GROUP BY 1, 2, 3
    ) AS totals
    LEFT JOIN scaffold_balances AS balance
      ON (balance.project_id, balance.id) = (totals.project_id, totals.scaffold_id)
    WHERE total <> coalesce((balance.qty_by_item_id ->> item_id)::int, 0)`);
  return rows.map((row) => `a balance differs from its movements: ${JSON.stringify(row)}`);
}

/** Lets every phone send and pull, then returns the violations of all checks. */
export async function settleAndCheck(
  backend: Backend,
  phones: SimulatedPhone[],
  ledger: Submission[],
): Promise<string[]> {
  await Promise.all(phones.map((phone) => phone.sendOutbox()));
  await Promise.all(phones.map((phone) => phone.faults.drainRequests()));
  // After a restart, the checks see what storage holds and not what memory held.
  phones.forEach((phone) => phone.killApp());
  await Promise.all(phones.map((phone) => phone.sendOutbox()));
  await Promise.all(phones.map((phone) => phone.pullRecords()));

  const outcome = { ledger, phones, auditRows: await listAuditRows(backend) };
  return [
    ...checkStoredOnce(outcome),
    ...checkNoLostUpdate(outcome),
    ...checkNoUnseenRedCleared(outcome),
    ...(await checkFiles(backend, outcome)),
    ...(await checkStockBalances(backend)),
    ...(await Promise.all(phones.map(checkCache))).flat(),
  ];
}
