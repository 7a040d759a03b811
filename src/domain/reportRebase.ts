/** Reapplies an edit of a progress report without dropping what someone else added meanwhile. */
import { applyEdits } from './edits';
import { addMaterialLines } from './materials';
import { EMPTY_CONTENT, type ProgressReport, type ReportContent } from './progressReports';

/** Returns `server` without the entries that `local` removed, and with those that it added. */
function rebaseList(local: string[], server: string[], base: string[]): string[] {
  const keptEntries = server.filter((entry) => local.includes(entry) || !base.includes(entry));
  const addedEntries = local.filter((entry) => !base.includes(entry) && !server.includes(entry));
  return [...keptEntries, ...addedEntries];
}

function rebaseText(local: string, server: string, base: string): string {
  if (server === base) return local;
  return rebaseList(local.split('\n'), server.split('\n'), base.split('\n')).join('\n').trim();
}

/**
 * `base` is the report as the form opened it. Without it, the local quantity of a material that
 * both sides list replaces the server's, so that nothing is counted twice.
 */
export function rebaseReport(
  local: ReportContent,
  server: ProgressReport,
  base: ProgressReport | null,
): ProgressReport {
  const localItemIds = local.materials.map(({ itemId }) => itemId);
  const sharedLines = server.materials.filter(({ itemId }) => localItemIds.includes(itemId));
  const baseContent = base ?? { ...EMPTY_CONTENT, materials: sharedLines };
  const negatedLines = baseContent.materials.map((line) => ({ ...line, qty: -line.qty }));
  const materials = addMaterialLines(server.materials, [...local.materials, ...negatedLines]);
  return {
    ...applyEdits(server, base ?? server, local),
    workDone: rebaseText(local.workDone, server.workDone, baseContent.workDone),
    delays: rebaseText(local.delays, server.delays, baseContent.delays),
    userIds: rebaseList(local.userIds, server.userIds, baseContent.userIds),
    photoKeys: rebaseList(local.photoKeys, server.photoKeys, baseContent.photoKeys),
    materials: materials.filter(({ qty }) => qty > 0),
  };
}
