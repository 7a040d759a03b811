import type { Inspection } from '@/domain/inspections';
import { useRuntime } from '@/hooks/useRuntime';
import { useProject } from '@/hooks/useSession';
import { useShareFile } from '@/hooks/useShareFile';

import { buildInspectionReport, buildRegisterReport } from './inspectionReports';

export interface InspectionReports {
  isSharing: boolean;
  shareInspection(inspection: Inspection): void;
  shareRegister(inspections: Inspection[], isComplete: boolean): void;
}

export function useInspectionReports(): InspectionReports {
  const { isSharing, shareReport } = useShareFile();
  const source = { project: useProject(), getRecords: useRuntime().records.getRecords };
  return {
    isSharing,
    shareInspection: (inspection) => void shareReport(buildInspectionReport(inspection, source)),
    shareRegister: (inspections, isComplete) =>
      void shareReport(buildRegisterReport(inspections, isComplete, source)),
  };
}
