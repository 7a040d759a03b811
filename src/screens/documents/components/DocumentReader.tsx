import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen, type ScreenProps } from '@/components/common/Screen';
import type { SiteDocument } from '@/domain/documents';
import { formatDate } from '@/domain/time';

import { DocumentViewer } from './DocumentViewer';

type Props = { document: SiteDocument } & Pick<ScreenProps, 'actions' | 'footer'>;

export function DocumentReader({ document, ...screenProps }: Props): ReactElement {
  const { title, date, fileKey, fileByteCount } = document;
  return (
    <Screen
      {...screenProps}
      title={title}
      subtitle={`Issued ${formatDate(date, 'D MMM YYYY')}`}
      isScrollable={false}
    >
      {fileKey ? (
        <DocumentViewer key={fileKey} fileKey={fileKey} byteCount={fileByteCount ?? 0} />
      ) : (
        <EmptyState icon={FileX} title="No file" message="This record has no file to read." />
      )}
    </Screen>
  );
}
