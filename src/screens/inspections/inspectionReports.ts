/** The contents of an inspection report and of a register. */
import { ANSWER_LABELS, listDefects, TARGET_LABELS, type Inspection } from '@/domain/inspections';
import { DUTY_LABELS } from '@/domain/tagStatus';
import { joinParts } from '@/domain/text';
import { formatDate, formatTime, getLocalDate } from '@/domain/time';
import type { Report, ReportBlock } from '@/services/export/pdf/report';
import type { Project, RecordReader } from '@/types/api';

export interface ReportSource {
  project: Project;
  getRecords: RecordReader;
}

type Field = { label: string; value: string };

function describeTarget(inspection: Inspection, { project, getRecords }: ReportSource): Field[] {
  const site = { label: 'Site', value: project.name };
  const scaffold = getRecords('scaffolds').get(inspection.scaffoldId ?? '');
  if (!scaffold) {
    const asset = getRecords('assets').get(inspection.targetId);
    return [
      { label: TARGET_LABELS[inspection.targetType], value: asset?.name ?? '' },
      site,
      { label: 'Serial number', value: asset?.serialNumber ?? '' },
    ];
  }
  const { name, area, heightM, lengthM, widthM, workPackId } = scaffold;
  const tag = getRecords('tags').get(inspection.targetId);
  const description = joinParts(
    `${heightM} m high, ${lengthM} m long, ${widthM} m wide`,
    getRecords('work-packs').get(workPackId ?? '')?.buildType,
    tag && `${DUTY_LABELS[tag.dutyRating]} duty`,
  );
  return [
    { label: 'Scaffold', value: name },
    site,
    { label: 'Area', value: area },
    { label: 'Description', value: description },
    { label: 'Work pack', value: workPackId ?? '' },
  ];
}

function describeInspection(
  inspection: Inspection,
  { project, getRecords }: ReportSource,
): Record<'time' | 'tag' | 'result' | 'risks' | 'name' | 'role' | 'company', string> {
  const { at, targetId, result, answers, createdBy } = inspection;
  const date = formatDate(getLocalDate(at, project.timeZone), 'D MMM YYYY');
  const person = getRecords('people').get(createdBy ?? '');
  const roleNames = person?.roleIds.map((id) => getRecords('roles').get(id)?.name);
  return {
    time: `${date}, ${formatTime(at, project.timeZone)}`,
    tag: getRecords('tags').get(targetId)?.code ?? '',
    result: result === 'fail' ? 'Failed' : 'Passed',
    risks: listDefects(answers).join('\n') || 'None',
    name: person?.name ?? 'Unknown person',
    role: person?.jobTitle || joinParts(...(roleNames ?? [])),
    company: getRecords('companies').get(person?.companyId ?? '')?.name ?? '',
  };
}

export function buildInspectionReport(inspection: Inspection, source: ReportSource): Report {
  const { templateName, answers, actionTaken, furtherAction, photoKeys, signatureUri } = inspection;
  const { time, tag, result, risks, name, role, company } = describeInspection(inspection, source);
  const targetFields = describeTarget(inspection, source);
  const blocks: ReportBlock[] = [
    {
      type: 'fields',
      fields: [
        { label: 'Company', value: company },
        ...targetFields,
        { label: 'Tag', value: tag },
        { label: 'Date and time', value: time },
        { label: 'Result', value: result },
        { label: 'Risks found', value: risks },
        { label: 'Action taken', value: actionTaken || 'None' },
        { label: 'Further action', value: furtherAction || 'None' },
        { label: 'Inspector', value: name },
        { label: 'Role', value: role },
      ],
    },
    {
      type: 'table',
      title: templateName,
      columns: [
        { title: 'Item', weight: 5 },
        { title: 'Answer', weight: 1.2 },
        { title: 'Note', weight: 4 },
      ],
      rows: answers.map((answer) => [answer.text, ANSWER_LABELS[answer.result], answer.note]),
    },
  ];
  if (signatureUri) {
    blocks.push({ type: 'signature', signatureKey: signatureUri, caption: joinParts(name, time) });
  }
  if (photoKeys.length > 0) {
    blocks.push({ type: 'heading', text: 'Photos' }, { type: 'photos', photoKeys });
  }
  return { title: 'Inspection report', subtitle: joinParts(targetFields[0]?.value, time), blocks };
}

/** `inspections` are those of one scaffold or asset, newest first. */
export function buildRegisterReport(
  inspections: Inspection[],
  isComplete: boolean,
  source: ReportSource,
): Report {
  const fields = inspections[0] ? describeTarget(inspections[0], source) : [];
  const rows = inspections.map((inspection) => {
    const { time, tag, result, risks, name, role, company } = describeInspection(
      inspection,
      source,
    );
    const { actionTaken, furtherAction, signatureUri } = inspection;
    return [
      joinParts(time, tag),
      result,
      risks,
      actionTaken || 'None',
      furtherAction || 'None',
      joinParts(name, role, company),
      signatureUri ? { signatureKey: signatureUri } : 'Not signed',
    ];
  });
  const columns = [
    { title: 'Date and time', weight: 2.2 },
    { title: 'Result', weight: 1.1 },
    { title: 'Risks found', weight: 3.2 },
    { title: 'Action taken', weight: 2.4 },
    { title: 'Further action', weight: 2.4 },
    { title: 'Inspector', weight: 2.6 },
    { title: 'Signature', weight: 1.7 },
  ];
  const blocks: ReportBlock[] = [
    { type: 'fields', fields },
    { type: 'table', columns, rows },
  ];
  if (!isComplete) {
    const text = 'This phone could not check for older inspections, so some may be missing.';
    blocks.unshift({ type: 'notice', text });
  }
  return { title: 'Inspection register', subtitle: fields[0]?.value, isLandscape: true, blocks };
}
