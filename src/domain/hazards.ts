import type { RecordOf, Schemas } from '@/types/api';

import { normalizeForSearch } from './text';

export type HazardAssessment = RecordOf<'hazard-assessments'>;
export type Hazard = Schemas['Hazard'];

export const HAZARD_STATUS_LABELS: Record<HazardAssessment['status'], string> = {
  submitted: 'Submitted',
  under_review: 'Under review',
  revision_requested: 'Revision requested',
  approved: 'Approved',
  closed: 'Closed',
};

export const SIGN_OFF_QUESTIONS = [
  { name: 'isAreaClear', label: 'Is the area clear?' },
  { name: 'isPermitClosed', label: 'Is the permit closed?' },
  { name: 'hasRemainingHazards', label: 'Does any hazard remain?' },
] as const;

export const COMMON_HAZARDS: Hazard[] = [
  { text: 'Falls', control: 'Harness on and tied off at all times' },
  { text: 'Dropped objects', control: 'Tools tethered, drop zone barricaded' },
  { text: 'Pinch points', control: 'Gloves on, hands clear when landing gear' },
  { text: 'Manual handling', control: 'Two-person lifts, gin wheel for long gear' },
  { text: 'Hot lines', control: 'Lines identified with the operator, keep clear' },
  { text: 'H2S', control: 'Personal monitor bump-tested, escape route agreed' },
  { text: 'Overhead power', control: 'Clearance confirmed, spotter in place' },
  { text: 'Cranes', control: 'Stay out of the swing radius, radio contact with the rigger' },
  { text: 'Confined space', control: 'Entry permit, gas test and attendant' },
  { text: 'Wind', control: 'Loose material tied down, stop at the site limit' },
  { text: 'Ice', control: 'Decks and ladders cleared and gritted' },
  { text: 'Heat', control: 'Water, shade and a work-rest rota' },
  { text: 'Blocked escape routes', control: 'Material stacked clear of exits and walkways' },
];

/** Turns free text such as "high wind and ice" into rows. The crew supplies unknown controls. */
export function parseHazardText(text: string | undefined): Hazard[] {
  const phrases = (text ?? '').split(/,|;|\band\b/i).map((phrase) => phrase.trim());
  return phrases.filter(Boolean).map((phrase) => {
    const words = ` ${normalizeForSearch(phrase)} `;
    const common = COMMON_HAZARDS.find((hazard) =>
      words.includes(` ${hazard.text.toLowerCase()} `),
    );
    return {
      text: phrase.charAt(0).toUpperCase() + phrase.slice(1),
      control: common?.control ?? '',
    };
  });
}

export function isOpen({ status, supersededById }: HazardAssessment): boolean {
  return status !== 'closed' && supersededById === null;
}

export function isAwaitingReview(assessment: HazardAssessment): boolean {
  return isOpen(assessment) && ['submitted', 'under_review'].includes(assessment.status);
}

export interface HazardViewer {
  userId: string;
  canWrite: boolean;
  canReview: boolean;
}

export function canReview(assessment: HazardAssessment, viewer: HazardViewer): boolean {
  return viewer.canReview && isAwaitingReview(assessment) && assessment.createdBy !== viewer.userId;
}

export function canRevise(assessment: HazardAssessment, viewer: HazardViewer): boolean {
  const isParticipant = [assessment.createdBy, ...assessment.userIds].includes(viewer.userId);
  return viewer.canWrite && isOpen(assessment) && (isParticipant || viewer.canReview);
}

export function canSignOff(assessment: HazardAssessment, viewer: HazardViewer): boolean {
  return assessment.status === 'approved' && canRevise(assessment, viewer);
}
