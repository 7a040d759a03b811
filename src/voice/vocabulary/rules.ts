/**
 * Each rule gives an intent a score when all of its conditions hold. A condition is a concept or a
 * kind of value; `a|b` needs either, and `!a` needs its absence. The highest score wins, and the
 * earlier phrase breaks a tie. A rule below `MATCH_SCORE` only suggests a candidate.
 */
import type { Intent, ScreenName } from '../types';

export type Rule = [score: number, conditions: string];

export const MATCH_SCORE = 5;
/** A rule up to this score does not hold in small talk, and yields to the form that is open. */
export const WEAK_SCORE = 6;

export const INTENT_RULES: Record<Exclude<Intent, 'openScreen'>, Rule[]> = {
  selfSignIn: [
    [9, 'clockIn|crewIn @speaker'],
    [5, 'arrival'],
    [7, 'clockIn !clockLocation'],
    [9, 'clockIn clockSelf !clockLocation'],
  ],
  selfSignOut: [
    [9, 'clockOut|crewOut @speaker'],
    [5, 'departure'],
    [7, 'clockOut'],
    [9, 'clockOut clockSelf'],
  ],
  crewSignIn: [
    [8, 'crewIn'],
    [5, 'othersIn'],
    [8, 'clockIn @person !clockSelf'],
    [1, 'crew|@person'],
  ],
  crewSignOut: [
    [8, 'crewOut'],
    [5, 'othersOut'],
    [8, 'clockOut @person !clockSelf'],
    [1, 'crew|@person'],
  ],
  musterStart: [
    [9, 'callMuster'],
    [3, 'muster'],
  ],
  musterCheckIn: [
    [10, 'arrive musterPoint|@musterPoint'],
    [10, 'arrive muster !callMuster'],
    [10, 'clockIn muster|@musterPoint'],
    [8, 'selfAccounted'],
    [7, 'arrive @partialMusterPoint'],
    [5, '@musterPoint short'],
    [3, 'muster|@musterPoint'],
  ],
  musterRollCall: [
    [11, 'rollCall'],
    [9, 'who @musterPoint|musterPoint'],
    [10.5, 'roll muster|@musterPoint !callMuster'],
    [11, 'crewIn muster|@musterPoint'],
    [2, 'muster'],
  ],
  musterEnd: [
    [12, 'endMuster'],
    [6, 'allClear'],
    [5.5, 'muster stop'],
    [2, 'muster'],
  ],
  hazardAssessment: [
    [6, 'hazardForm !idiom'],
    [10, 'hazardForm create|@workPack|@person !idiom'],
  ],
  hazardReview: [
    [12, 'hazardForm review'],
    [3, 'hazardForm|review'],
  ],
  hazardRevision: [
    [12, 'hazardForm revise'],
    [7.5, 'addHazard'],
    [3, 'hazardForm'],
  ],
  hazardSignOff: [
    [12, 'hazardForm signOff'],
    [2, 'hazardForm|signOff'],
  ],
  dailyBriefing: [
    [6, 'briefing'],
    [9, 'briefing create|@person|@date'],
  ],
  toolboxTalk: [
    [7, 'toolboxWord topic'],
    [6, 'toolbox'],
    [10, 'toolbox !remark'],
    [2, 'briefing'],
  ],
  documentAcknowledgement: [
    [11, 'acknowledge @document !hazardForm'],
    [10, 'acknowledge document !hazardForm'],
    [6, 'acknowledge @partialDocument !clockIn !clockOut'],
    [7, 'show|read @document'],
    [7, 'show|read @partialDocument document !documentsScreen !mapScreen'],
    [5, '@document short'],
    [3, 'document|@partialDocument|acknowledge'],
  ],
  competencyEvaluation: [
    [6, 'evaluate worker !hazardForm'],
    [6, 'competency'],
    [11, 'competency @person|@template|create'],
    [11, 'evaluate @person @template|@partialTemplate !hazardForm'],
    [7, 'evaluate @person !hazardForm !clockOut'],
    [7, 'evaluate @template !hazardForm'],
    [9, 'signOff @person @template|@partialTemplate !hazardForm'],
    [7, 'inspect @person @template'],
    [5, '@person @template'],
    [2, 'evaluate|@template'],
  ],
  tagInspection: [
    [9, 'inspect @tag|@scaffold !ask'],
    [10, 'formalInspect @tag|@scaffold'],
    [8, 'formalInspect tag|scaffold|@partialScaffold'],
    [6, 'inspect tag|scaffold|@partialScaffold !tags'],
    [5, 'formalInspect this short'],
    [3, 'inspect|tag'],
  ],
  ppeInspection: [
    [5, '@ppe short|show'],
    [10, 'inspect @ppe'],
    [9, 'formalInspect ppe|@partialPpe'],
    [6, 'inspect ppe|@partialPpe'],
    [2, 'inspect|ppe|@ppe'],
  ],
  vehicleInspection: [
    [5, '@vehicle short|show'],
    [10, 'inspect|briefing @vehicle'],
    [9, 'formalInspect|vehicleCheck vehicle|@partialVehicle'],
    [9.5, 'briefing vehicle inspect'],
    [6, 'inspect vehicle|@partialVehicle'],
    [5, 'vehicleCheck create|alone|inspectionWord'],
    [2, 'inspect|vehicle|@vehicle'],
  ],
  equipmentInspection: [
    [5, '@equipment short|show'],
    [10, 'inspect|briefing @equipment'],
    [8.5, 'formalInspect equipment|@partialEquipment'],
    [6, 'inspect equipment|@partialEquipment'],
    [2, 'inspect|equipment|@equipment'],
  ],
  scaffoldRegistration: [
    [9, 'register scaffold'],
    [9.5, 'registerVerb @length|@buildType'],
    [7, 'register @length'],
    [6, 'scaffold @length create'],
    [2, 'scaffold'],
  ],
  tagIssue: [
    [5, '@scaffold|@partialScaffold tag !@tag'],
    [11, 'issueTag !@tag'],
    [2, 'tag|@scaffold'],
  ],
  tagStatusChange: [
    [5.5, '@scaffold colour !ask'],
    [10.5, 'colourTag @tag !ask !tags'],
    [10, 'colourTag @scaffold !ask !tags'],
    [8, 'colourTag !ask !tags !show'],
    [10, '@tag colour !ask'],
    [9, '@scaffold|tag change colour !ask !tags'],
    [6, 'this change colour short !idiom'],
    [10, '@tag dismantled !ask !needWork'],
    [10, 'tag|change dismantled @scaffold !needWork'],
    [8, 'changeTag tag|@tag|@scaffold'],
    [2, 'tag|colour'],
  ],
  requisition: [
    [6, 'requisition !requisitionsScreen'],
    [11, 'requisition !requisitionsScreen !remark'],
    [9.5, 'needWork'],
    [7.5, 'workOrder deadline @scaffold|@partialScaffold|@tag|scaffold !worked'],
    [5.5, 'workOrder @scaffold|@tag !worked !dismantled !ask'],
    [1, 'scaffold|@scaffold'],
  ],
  workPack: [
    [8, 'workPack workPackStatus !ask !workPacksScreen !@material'],
    [8, 'workPack editWorkPack !ask !workPacksScreen !@material !@time'],
    [6, '@partialWorkPack hold !ask'],
    [2, 'workPack'],
  ],
  progressReport: [
    [8.5, '@workPack @time|@buildType !timesheet !hours !show !register !new'],
    [5, '@countedStock !errand !ask'],
    [7, 'progressReport'],
    [11, 'progress @workPack|@material|@date|@time|@person|worked'],
    [9, 'used|worked @material'],
    [9, 'worked @workPack|@buildType|@time'],
    [7, '@workPack @material'],
    [6, 'worked @scaffold|@person|@date'],
    [5, 'onlyMaterials'],
    [3, '@material|worked|progress'],
  ],
  leaseStart: [
    [7, 'onHire create'],
    [10, 'onHire @scaffold|@partialScaffold|@date|scaffold'],
    [6, 'onHire'],
    [5, 'lease @scaffold'],
    [5, 'lease @partialScaffold @date'],
    [3, 'lease'],
  ],
  leaseEnd: [
    [7.5, 'offHire create|short'],
    [10.5, 'offHire @scaffold|@partialScaffold|@date|scaffold'],
    [6, 'offHire'],
    [6, 'lease stop @scaffold'],
    [3, 'lease'],
  ],
  inventoryMovement: [
    [7, '@material yard !ask'],
    [5.5, '@countedStock @scaffold !errand !used !worked'],
    [10, 'movementType @material !used'],
    [8.5, 'movementType @material'],
    [10, 'movementType @material yard'],
    [9, 'movement'],
    [6, 'movementType yard !ask'],
    [3, '@material|yard'],
  ],
  timesheet: [
    [6, 'timesheet !timesheets'],
    [10, 'timesheet !timesheets create|@time|@person|@company|@date'],
    [11.5, 'timesheet @time'],
    [8, 'timesheets create !show !ask'],
    [9, 'hours !show !ask'],
    [7, 'workedHours'],
    [2, '@time|@date'],
  ],
  threadMessage: [
    [12, 'postMessage|tellCrew @scaffold|@partialScaffold|scaffold|this'],
    [9, 'message @scaffold'],
    [6, 'postMessage short'],
    [2, 'message|@scaffold'],
  ],
  openWorkPack: [
    [7, '@workPack show|ask'],
    [5, '@workPack'],
  ],
  openTag: [
    [10.5, '@tag history'],
    [7, '@tag show|ask|expire'],
    [5, '@tag'],
  ],
  openTagList: [
    [9, 'tags show|ask|expire|colour !@tag'],
    [5, 'tags short'],
    [7, 'ask colourTag !@tag'],
    [6, 'ask|show expire @date|@period|scaffold|short|days !document'],
  ],
  openTimesheets: [
    [7, 'timesheets show|ask|short|@date|@person'],
    [10.5, 'timesheet show !create !@time timesheets|@period'],
    [10.5, 'timesheet @period'],
    [10.5, 'timesheet view'],
    [7, 'timesheet screenWord'],
    [7, 'show hours'],
  ],
};

export const SCREEN_RULES: Record<ScreenName, Rule[]> = {
  home: [[6, 'homeScreen']],
  siteMap: [[8, 'siteMapScreen show|short']],
  map: [
    [10.5, 'directions'],
    [7, 'mapScreen show|short|ask'],
  ],
  scan: [[8, 'scanScreen']],
  outbox: [[8, 'outboxScreen']],
  myAttendance: [
    [9.5, 'myAttendanceScreen show|ask|short !hours !@time !timesheet'],
    [9.5, 'myAttendanceScreen view|ask !@time !timesheet'],
  ],
  attendance: [[8.5, 'attendanceScreen show|ask|short|screenWord']],
  workPacks: [[8, 'workPacksScreen show|ask|short']],
  requisitions: [[8, 'requisitionsScreen show|ask|short']],
  leases: [
    [8, 'leasesScreen show|ask|short'],
    [10.5, 'leasesScreen ask !@scaffold !@partialScaffold'],
  ],
  inventory: [
    [7, 'inventoryScreen show|ask|screenWord'],
    [5, 'inventoryScreen short'],
  ],
  documents: [[7, 'documentsScreen show|short']],
  people: [
    [6, 'peopleScreen ask short'],
    [6, 'peopleScreen show short|screenWord'],
    [5, 'peopleScreen short screenWord'],
    [5, 'peopleScreen alone'],
  ],
};
