import type { RecordOf } from '@/types/api';

import type { InspectionEvent } from './tagEvents';

export type Inspection = RecordOf<'inspections'>;
export type Asset = RecordOf<'assets'>;
export type ChecklistAnswer = Inspection['answers'][number];
export type TargetType = Inspection['targetType'];
export type AssetType = Asset['targetType'];

export const ASSET_TYPES: AssetType[] = ['ppe', 'vehicle', 'equipment'];
export const TARGET_TYPES: TargetType[] = ['tag', ...ASSET_TYPES];

export const TARGET_LABELS: Record<TargetType, string> = {
  tag: 'Tag',
  ppe: 'PPE',
  vehicle: 'Vehicle',
  equipment: 'Equipment',
};

export const ANSWER_LABELS: Record<ChecklistAnswer['result'], string> = {
  pass: 'Pass',
  fail: 'Fail',
  na: 'N/A',
};

export function getInspectionResult(answers: { result: string | null }[]): Inspection['result'] {
  return answers.some(({ result }) => result === 'fail') ? 'fail' : 'pass';
}

/** "Missing on lift 3 (failed “Toe boards on all open sides”)", one for each failed item. */
export function listDefects(
  answers: { result: string | null; text: string; note: string }[],
): string[] {
  return answers
    .filter(({ result }) => result === 'fail')
    .map(({ text, note }) => (note ? `${note} (failed “${text}”)` : `Failed “${text}”`));
}

/** "Passed · 14 of 14", or "Failed · " and the first note. */
export function summarizeInspection({ answers }: Pick<Inspection, 'answers'>): string {
  const failedAnswer = answers.find(({ result }) => result === 'fail');
  if (failedAnswer) return `Failed · ${failedAnswer.note || failedAnswer.text}`;
  const passCount = answers.filter(({ result }) => result === 'pass').length;
  return `Passed · ${passCount} of ${answers.length}`;
}

/** A pass returns the asset to service only if it lists every fail in force. */
export function applyAssetInspection(
  asset: Asset,
  { id, result, at }: InspectionEvent,
  clearedRestrictionIds: string[],
): Asset {
  const dated = at > (asset.lastInspectedAt ?? '') ? { ...asset, lastInspectedAt: at } : asset;
  if (result === 'fail') {
    const restrictionIds = [...new Set([...asset.restrictionIds, id])];
    return { ...dated, status: 'out_of_service', restrictionIds };
  }
  const isCleared = asset.restrictionIds.every((other) => clearedRestrictionIds.includes(other));
  return isCleared ? { ...dated, status: 'in_service', restrictionIds: [] } : dated;
}
