import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { AppText } from '@/components/common/AppText';
import { Card, ListCard } from '@/components/common/Card';
import { DetailRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { FormScreen } from '@/components/form/FormScreen';
import { PickerField } from '@/components/form/PickerField';
import { SignatureField } from '@/components/form/SignatureField';
import type { Option } from '@/components/overlay/OptionPicker';
import { sortBy } from '@/domain/collections';
import { DOCUMENT_KIND_LABELS, getSigningStatement } from '@/domain/documents';
import { joinParts } from '@/domain/text';
import { formatDate } from '@/domain/time';
import { requireAnswer } from '@/domain/validation';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useSession';
import { useDateFormats } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';

import { DocumentFileLink } from './components/DocumentFileLink';
import { useOwnSignature } from './useSignatures';

const acknowledgementSchema = z.object({
  documentId: requireAnswer(z.string(), 'Choose a document'),
  signatureUri: requireAnswer(z.string(), 'Sign to confirm'),
});

/** HSE documents first, then talks; the newest of each first. */
function useDocumentOptions(): Option[] {
  const documents = useRecords('documents');
  return useMemo(
    () =>
      sortBy(documents, ({ kind, date }) => `${kind === 'hse' ? 1 : 0}${date}`, 'descending').map(
        ({ id, kind, title, date }) => ({
          value: id,
          label: title,
          description: joinParts(DOCUMENT_KIND_LABELS[kind], formatDate(date, 'D MMM YYYY')),
        }),
      ),
    [documents],
  );
}

export function DocumentAcknowledgementScreen({
  params,
}: RouteProps<'documentAcknowledgement'>): ReactElement {
  const userId = useUser().id;
  const { formatDateTime } = useDateFormats();
  const form = useRecordForm({
    schema: acknowledgementSchema,
    defaultValues: { documentId: params.id ?? null, signatureUri: null },
    // A signature never carries over to another document.
    applyInitialValues(values) {
      const documentId = params.initialValues?.documentId ?? values.documentId;
      return documentId === values.documentId ? values : { documentId, signatureUri: null };
    },
    createWrites: (fields, { recordId, submittedAt }) => [
      {
        entity: 'document-signatures',
        id: recordId,
        payload: { ...fields, userId, at: submittedAt },
      },
    ],
  });
  const { control } = form;
  const documentId = useWatch({ control, name: 'documentId' });
  const document = useRecord('documents', documentId);
  const fileDocument = useRecord(
    'documents',
    document?.fileKey ? documentId : document?.attachedDocumentId,
  );
  const ownSignature = useOwnSignature(documentId);

  return (
    <FormScreen
      form={form}
      title="Sign for a document"
      submitLabel="Confirm and save"
      isSubmitDisabled={ownSignature !== undefined}
    >
      <Card>
        <PickerField
          control={control}
          name="documentId"
          label="Document"
          options={useDocumentOptions()}
          onPicked={() => form.setValue('signatureUri', null)}
        />
      </Card>
      {(fileDocument || Boolean(document?.notes)) && (
        <ListCard>
          {document?.notes ? <DetailRow label="Notes" value={document.notes} /> : null}
          {fileDocument && <DocumentFileLink document={fileDocument} />}
        </ListCard>
      )}
      {ownSignature && (
        <Notice
          tone="green"
          icon={CircleCheck}
          title="You have signed for this"
          message={formatDateTime(ownSignature.at)}
        />
      )}
      {document && !ownSignature && (
        <Card>
          <AppText>{getSigningStatement(document)}</AppText>
          <SignatureField
            control={control}
            name="signatureUri"
            label="Your signature"
            statement={getSigningStatement(document)}
          />
        </Card>
      )}
    </FormScreen>
  );
}
