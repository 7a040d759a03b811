/** The server's history of the demo project, read from its audit table. */
import { projectId } from '../dev/demoSite.json';
import type { Backend } from './Backend';

export interface AuditRow {
  revision: number;
  entity: string;
  recordId: string;
  userId: string | null;
  /** False for a change that the server derived from another write. */
  isDirect: boolean;
  changes: Record<string, unknown>;
}

export function listAuditRows(backend: Backend): Promise<AuditRow[]> {
  return backend.queryRows(`
    SELECT revision, entity, record_id AS "recordId", user_id AS "userId", changes,
      idempotency_key IS NOT NULL AS "isDirect"
    FROM audit_entries WHERE project_id = '${projectId}' ORDER BY revision`);
}
