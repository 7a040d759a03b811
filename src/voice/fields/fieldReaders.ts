/** The reader of each field of each intent. `freeText.ts` fills the free-text fields. */
import type { Intent, IntentFields } from '../types';
import { ACTIVITIES, TAG_STATUSES, WORK_PACK_STATUSES, WORK_TYPES } from '../vocabulary/choices';
import type { FieldReader } from './reading';
import {
  createAssetReader,
  createRecordReader,
  readBuildType,
  readFieldCopyAuthor,
  readMaterials,
  readPeople,
  readRequestedScaffold,
  readScaffold,
} from './recordReaders';
import {
  createChoiceReader,
  createDateReader,
  createTimeReader,
  readColour,
  readDateFrom,
  readDateTo,
  readDueDate,
  readExpiryDays,
  readHeight,
  readMovementType,
  readMusterType,
  readRestrictiveColour,
  readUpcomingDate,
} from './valueReaders';

type Readers<Fields> = { [Field in keyof Fields]?: FieldReader<Fields[Field]> };

const workPackId = createRecordReader('workPack');
const tagCode = createRecordReader('tag');
const musterPointId = createRecordReader('musterPoint');
const readPerson = createRecordReader('person');
const readPastDate = createDateReader('past');
const readFutureDate = createDateReader('future');
const shiftTimes = {
  startTime: createTimeReader('startTime'),
  endTime: createTimeReader('endTime'),
};

export const FIELD_READERS: { [Name in Intent]: Readers<IntentFields[Name]> } = {
  selfSignIn: {},
  selfSignOut: {},
  crewSignIn: { userIds: readPeople },
  crewSignOut: { userIds: readPeople },
  musterStart: { musterType: readMusterType },
  musterCheckIn: { musterPointId },
  musterRollCall: { musterPointId },
  musterEnd: {},
  hazardAssessment: { workPackId, userIds: readPeople },
  hazardReview: { workPackId, authorId: readPerson },
  hazardRevision: { workPackId },
  hazardSignOff: { workPackId },
  dailyBriefing: { date: readUpcomingDate, userIds: readPeople },
  toolboxTalk: { userIds: readPeople },
  documentAcknowledgement: { documentId: createRecordReader('document') },
  competencyEvaluation: { userId: readPerson, templateId: createRecordReader('template') },
  tagInspection: { tagCode, scaffoldId: readScaffold },
  ppeInspection: { assetId: createAssetReader('ppe') },
  vehicleInspection: { assetId: createAssetReader('vehicle') },
  equipmentInspection: { assetId: createAssetReader('equipment') },
  scaffoldRegistration: { workPackId, heightM: readHeight },
  tagIssue: { scaffoldId: readScaffold, colour: readRestrictiveColour },
  tagStatusChange: {
    tagCode,
    scaffoldId: readScaffold,
    colour: readRestrictiveColour,
    status: createChoiceReader(TAG_STATUSES),
  },
  requisition: {
    workType: createChoiceReader(WORK_TYPES),
    tagCode,
    scaffoldId: readRequestedScaffold,
    workPackId,
    dueDate: readDueDate,
  },
  workPack: { workPackId, status: createChoiceReader(WORK_PACK_STATUSES) },
  progressReport: {
    workPackId,
    date: readPastDate,
    fieldCopyAuthorId: readFieldCopyAuthor,
    buildType: readBuildType,
    activity: createChoiceReader(ACTIVITIES),
    userIds: readPeople,
    ...shiftTimes,
    materials: readMaterials,
  },
  leaseStart: { scaffoldId: readScaffold, date: readFutureDate },
  leaseEnd: { scaffoldId: readScaffold, date: readFutureDate },
  inventoryMovement: {
    movementType: readMovementType,
    materials: readMaterials,
    scaffoldId: readScaffold,
  },
  timesheet: {
    date: readPastDate,
    companyId: createRecordReader('company'),
    userIds: readPeople,
    ...shiftTimes,
  },
  threadMessage: { scaffoldId: readScaffold },
  openWorkPack: { workPackId },
  openTag: { tagCode },
  openTagList: { colourFilter: readColour, expiresWithinDays: readExpiryDays },
  openTimesheets: { dateFrom: readDateFrom, dateTo: readDateTo, supervisorId: readPerson },
  openScreen: {},
};
