import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { ChipSelector } from '@/components/common/ChipSelector';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { SearchInput } from '@/components/common/Input';
import { OlderRecordsLoader } from '@/components/common/OlderRecordsLoader';
import { ListControls, RecordList, type ListSection } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { useOptionPicker, type Option } from '@/components/overlay/OptionPicker';
import { sortBy } from '@/domain/collections';
import {
  DOCUMENT_KIND_LABELS,
  isExpectedToSign,
  RECENT_TALK_DAYS,
  type SiteDocument,
} from '@/domain/documents';
import { addDays } from '@/domain/time';
import { useLoadState, usePersonNames, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useSearch } from '@/hooks/useSearch';
import { useUser } from '@/hooks/useSession';
import { useToday } from '@/hooks/useTime';

import { DocumentRow, KIND_APPEARANCES } from './components/DocumentRow';
import { DownloadAllCard } from './components/DownloadAllCard';
import { useDocumentFiles } from './useDocumentFiles';
import { useSignatureIndex } from './useSignatures';

const FILTERS = {
  all: { label: 'All' },
  toSign: { label: 'To sign' },
  hse: { label: 'HSE' },
  briefing: { label: 'Briefings' },
  toolbox: { label: 'Toolbox talks' },
};
type DocumentFilter = keyof typeof FILTERS;

const TALK_FORM_OPTIONS: Option<'dailyBriefing' | 'toolboxTalk'>[] = [
  {
    value: 'dailyBriefing',
    label: DOCUMENT_KIND_LABELS.briefing,
    description: 'The day’s work and its hazards',
    leading: <IconTile {...KIND_APPEARANCES.briefing} />,
  },
  {
    value: 'toolboxTalk',
    label: DOCUMENT_KIND_LABELS.toolbox,
    description: 'One safety topic',
    leading: <IconTile {...KIND_APPEARANCES.toolbox} />,
  },
];

function listSections(documents: SiteDocument[], today: string): ListSection<SiteDocument>[] {
  const hseDocuments = documents.filter(({ kind }) => kind === 'hse');
  const talks = sortBy(
    documents.filter(({ kind }) => kind !== 'hse'),
    ({ date, createdAt }) => date + createdAt,
    'descending',
  );
  return [
    { title: 'Coming up', items: talks.filter(({ date }) => date > today) },
    { title: 'Today', items: talks.filter(({ date }) => date === today) },
    { title: 'HSE documents', items: sortBy(hseDocuments, ({ title }) => title.toLowerCase()) },
    { title: 'Earlier briefings and talks', items: talks.filter(({ date }) => date < today) },
  ];
}

export function DocumentListScreen(): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const { pickOne } = useOptionPicker();
  const userId = useUser().id;
  const today = useToday();
  const getName = usePersonNames();
  const documents = useRecords('documents');
  const signatureIndex = useSignatureIndex();
  const documentFiles = useDocumentFiles(documents);
  const missingFiles = documentFiles.missingFiles ?? documentFiles.files;
  const [filter, setFilter] = useState<DocumentFilter>('all');
  const filtered = useMemo(() => {
    if (filter !== 'toSign')
      return documents.filter(({ kind }) => filter === 'all' || kind === filter);
    const earliestDate = addDays(today, -RECENT_TALK_DAYS);
    return documents
      .filter(({ kind, date }) => kind === 'hse' || date > earliestDate)
      .filter((document) => isExpectedToSign(document, userId))
      .filter(({ id }) => !signatureIndex.get(id)?.has(userId));
  }, [documents, filter, signatureIndex, userId, today]);
  const getSearchText = useCallback(
    ({ title, notes, createdBy }: SiteDocument) => [title, notes, getName(createdBy)].join(' '),
    [getName],
  );
  const { query, setQuery, results } = useSearch(filtered, getSearchText);
  const sections = useMemo(() => listSections(results, today), [results, today]);
  const createAction = canOpenRoute('toolboxTalk') && {
    label: 'New briefing or talk',
    onPress: () =>
      pickOne({
        title: 'What are you holding?',
        options: TALK_FORM_OPTIONS,
        onChange: (routeName) => routeName && openRoute(routeName),
      }),
  };
  const emptyText =
    filter === 'toSign'
      ? { title: 'Nothing to sign', message: 'You have signed everything that needs you.' }
      : { title: 'Nothing here yet', message: 'Briefings, talks and HSE documents appear here.' };

  return (
    <Screen
      title="Briefings and documents"
      isScrollable={false}
      actions={createAction && <IconButton icon={Plus} {...createAction} />}
    >
      <RecordList
        loadState={useLoadState('documents', 'document-signatures')}
        sections={sections}
        header={
          <ListControls>
            <SearchInput placeholder="Topic or name" value={query} onChange={setQuery} />
            <ChipSelector options={FILTERS} value={filter} onChange={setFilter} />
            <DownloadAllCard {...documentFiles} />
          </ListControls>
        }
        footer={
          filter !== 'hse' &&
          filter !== 'toSign' && (
            <OlderRecordsLoader entity="documents" periodDays={RECENT_TALK_DAYS} />
          )
        }
        onClearFilters={query !== '' && (() => setQuery(''))}
        empty={{
          icon: FileText,
          ...emptyText,
          action: createAction && { ...createAction, label: 'Hold a talk' },
        }}
        renderItem={(document) => (
          <DocumentRow
            document={document}
            signatures={signatureIndex.get(document.id)}
            isFileMissing={missingFiles.some(({ key }) => key === document.fileKey)}
          />
        )}
      />
    </Screen>
  );
}
