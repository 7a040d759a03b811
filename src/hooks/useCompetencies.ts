import { useCallback, useMemo } from 'react';

import { groupLatestEvaluations, type CompetencyEvaluation } from '@/domain/competencies';

import { useRecordMap } from './useRecords';

/** Each person's latest evaluation of each template, by person id. */
export function useLatestEvaluations(): ReadonlyMap<string, CompetencyEvaluation[]> {
  const evaluations = useRecordMap('competency-evaluations');
  return useMemo(() => groupLatestEvaluations(evaluations.values()), [evaluations]);
}

export function useCompetencyNames(): (templateId: string) => string {
  const templates = useRecordMap('competency-templates');
  return useCallback((templateId) => templates.get(templateId)?.name ?? 'Competency', [templates]);
}
