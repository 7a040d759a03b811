import CircleCheck from 'lucide-react-native/icons/circle-check';
import PenLine from 'lucide-react-native/icons/pen-line';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { RecordLoader } from '@/components/common/RecordLoader';
import type { SiteDocument } from '@/domain/documents';
import { useRouter } from '@/hooks/useRoutes';
import { useDateFormats } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';

import { DocumentReader } from './components/DocumentReader';
import { SignatureRoster } from './components/SignatureRoster';
import { useOwnSignature } from './useSignatures';

function SignableDocument({ document }: { document: SiteDocument }): ReactElement {
  const { id } = document;
  const { openRoute, canOpenRoute } = useRouter();
  const { formatDateTime } = useDateFormats();
  const signature = useOwnSignature(id);
  const signButton = canOpenRoute('documentAcknowledgement') && (
    <Button
      icon={PenLine}
      label="Sign for this document"
      onPress={() => openRoute('documentAcknowledgement', { id })}
    />
  );
  return (
    <DocumentReader
      document={document}
      actions={
        canOpenRoute('documentSignatures') && (
          <IconButton
            icon={Users}
            label="Who has signed"
            onPress={() => openRoute('documentSignatures', { id })}
          />
        )
      }
      footer={
        signature ? (
          <Notice
            tone="green"
            icon={CircleCheck}
            title={`You signed for this · ${formatDateTime(signature.at)}`}
          />
        ) : (
          signButton
        )
      }
    />
  );
}

/** A document with a file opens in the viewer; a talk opens on its signatures. */
export function DocumentDetailScreen({ params }: RouteProps<'documentDetail'>): ReactElement {
  return (
    <RecordLoader entity="documents" id={params.id} title="Document">
      {(document) =>
        document.fileKey ? (
          <SignableDocument document={document} />
        ) : (
          <SignatureRoster document={document} />
        )
      }
    </RecordLoader>
  );
}

/** The file alone, for reading from a talk or from the acknowledgement form. */
export function DocumentReaderScreen({ params }: RouteProps<'documentReader'>): ReactElement {
  return (
    <RecordLoader entity="documents" id={params.id} title="Document">
      {(document) => <DocumentReader document={document} />}
    </RecordLoader>
  );
}

export function DocumentSignaturesScreen(props: RouteProps<'documentSignatures'>): ReactElement {
  return (
    <RecordLoader entity="documents" id={props.params.id} title="Signatures">
      {(document) => <SignatureRoster document={document} />}
    </RecordLoader>
  );
}
