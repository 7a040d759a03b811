/**
 * The 31 forms, and the initial values that each accepts from voice or from another screen.
 * No form accepts a signature, a fitness or checklist answer, a decision, or the colour green.
 */
export interface MaterialLine {
  itemId: string;
  qty: number;
}

type NoValues = Record<never, never>;
type Activity = 'build' | 'modify' | 'dismantle';
type RestrictiveColour = 'yellow' | 'red';

interface FormFields {
  selfSignIn: NoValues;
  selfSignOut: NoValues;
  crewSignIn: { userIds: string[] };
  crewSignOut: { userIds: string[] };
  musterStart: { musterType: 'fire' | 'gas' | 'weather' | 'drill' | 'other' };
  musterCheckIn: { musterPointId: string };
  musterRollCall: { musterPointId: string };
  musterEnd: NoValues;
  hazardAssessment: { workPackId: string; userIds: string[]; hazards: string };
  hazardReview: { workPackId: string; authorId: string };
  hazardRevision: { workPackId: string; hazards: string };
  hazardSignOff: { workPackId: string };
  dailyBriefing: { date: string; userIds: string[] };
  toolboxTalk: { title: string; userIds: string[] };
  documentAcknowledgement: { documentId: string };
  competencyEvaluation: { userId: string; templateId: string };
  tagInspection: { tagCode: string; scaffoldId: string };
  ppeInspection: { assetId: string };
  vehicleInspection: { assetId: string };
  equipmentInspection: { assetId: string };
  scaffoldRegistration: { workPackId: string; heightM: number };
  tagIssue: { scaffoldId: string; colour: RestrictiveColour };
  tagStatusChange: {
    tagCode: string;
    scaffoldId: string;
    colour: RestrictiveColour;
    status: 'dismantled';
    reason: string;
  };
  requisition: {
    workType: Activity | 'other';
    purpose: string;
    tagCode: string;
    scaffoldId: string;
    workPackId: string;
    dueDate: string;
  };
  workPack: { workPackId: string; status: 'active' | 'on_hold' | 'complete'; scope: string };
  progressReport: {
    workPackId: string;
    date: string;
    fieldCopyAuthorId: string;
    buildType: string;
    activity: Activity;
    userIds: string[];
    startTime: string;
    endTime: string;
    materials: MaterialLine[];
  };
  leaseStart: { scaffoldId: string; date: string };
  leaseEnd: { scaffoldId: string; date: string };
  inventoryMovement: {
    movementType: 'receive' | 'issue' | 'return' | 'damage' | 'count';
    materials: MaterialLine[];
    scaffoldId: string;
  };
  timesheet: {
    date: string;
    companyId: string;
    userIds: string[];
    startTime: string;
    endTime: string;
  };
  threadMessage: { scaffoldId: string; text: string };
}

export type FormName = keyof FormFields;
export type InitialValues<Name extends FormName> = Partial<FormFields[Name]>;
