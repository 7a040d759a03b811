import {
  DOCUMENT_KIND_LABELS,
  getSigningStatement,
  type DocumentSignature,
  type SiteDocument,
} from '@/domain/documents';
import { joinParts } from '@/domain/text';
import { formatDate, formatTime, getLocalDate } from '@/domain/time';
import type { Project, RecordReader } from '@/types/api';

import type { Report, ReportBlock, TableCell } from './pdf/report';

const COLUMNS = [
  { title: 'Name', weight: 3 },
  { title: 'No.', weight: 1.1 },
  { title: 'Company', weight: 2.2 },
  { title: 'Signed', weight: 2 },
  { title: 'Signature', weight: 2 },
];

interface SignedSheet {
  document: SiteDocument;
  signers: { id: string; name: string; signature: DocumentSignature | undefined }[];
  /** False if other phones may have collected signatures that this one lacks. */
  isUpToDate: boolean;
}

export function createSignedSheetReport(
  { document, signers, isUpToDate }: SignedSheet,
  { name: projectName, timeZone }: Project,
  getRecords: RecordReader,
): Report {
  const people = getRecords('people');
  const companies = getRecords('companies');
  const attachedDocument = getRecords('documents').get(document.attachedDocumentId ?? '');
  const signedCount = signers.filter(({ signature }) => signature).length;
  const formatSignedAt = (at: string): string =>
    `${formatDate(getLocalDate(at, timeZone), 'D MMM YYYY')}, ${formatTime(at, timeZone)}`;
  const rows = signers.map(({ id, name, signature }): TableCell[] => [
    name,
    people.get(id)?.employeeNumber ?? '',
    companies.get(people.get(id)?.companyId ?? '')?.name ?? '',
    signature ? formatSignedAt(signature.at) : 'Not signed',
    signature ? { signatureKey: signature.signatureUri } : '',
  ]);
  const staleNotice: ReportBlock = {
    type: 'notice',
    text: 'Made without signal. Signatures collected on other phones may be missing.',
  };
  return {
    title: document.title,
    subtitle: joinParts(
      DOCUMENT_KIND_LABELS[document.kind],
      formatDate(document.date, 'D MMMM YYYY'),
    ),
    blocks: [
      ...(isUpToDate ? [] : [staleNotice]),
      {
        type: 'fields',
        fields: [
          { label: 'Project', value: projectName },
          { label: 'Led by', value: people.get(document.createdBy ?? '')?.name ?? '' },
          { label: 'Notes', value: document.notes },
          { label: 'Attached document', value: attachedDocument?.title ?? '' },
          { label: 'Statement', value: getSigningStatement(document) },
          { label: 'Signed', value: `${signedCount} of ${signers.length}` },
        ],
      },
      { type: 'table', title: 'Signatures', columns: COLUMNS, rows },
    ],
  };
}
