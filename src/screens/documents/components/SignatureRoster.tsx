import CloudOff from 'lucide-react-native/icons/cloud-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import Share from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { SearchInput } from '@/components/common/Input';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SendStateNotice } from '@/components/common/SendState';
import { SummaryMetrics } from '@/components/common/SummaryMetrics';
import { usePersonOptions } from '@/components/form/recordOptions';
import { useOptionPicker } from '@/components/overlay/OptionPicker';
import { DOCUMENT_KIND_LABELS, RECENT_TALK_DAYS, type SiteDocument } from '@/domain/documents';
import { joinParts } from '@/domain/text';
import { countDaysBetween } from '@/domain/time';
import { useLoadState, useOlderRecords, usePersonNames, useRecord } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { useSearch } from '@/hooks/useSearch';
import { useIsConnected, useProject, useUser } from '@/hooks/useSession';
import { useShareFile } from '@/hooks/useShareFile';
import { useDateFormats, useToday } from '@/hooks/useTime';
import { createSignedSheetReport } from '@/services/export/signedSheetReport';

import { useSignatureCollector } from '../useSignatureCollector';
import { useSigners, type Signer } from '../useSignatures';
import { DocumentFileLink } from './DocumentFileLink';
import { SignerRow } from './SignerRow';

const MAX_UNSEARCHED_SIGNERS = 20;

function getSignerName({ name }: Signer): string {
  return name;
}

/** Whether the phone has had all of the document's signatures. An older talk's are fetched here. */
function useHasSignatures({ id, date, fileKey }: SiteDocument): boolean {
  const isOld = countDaysBetween(date, useToday()) >= RECENT_TALK_DAYS && !fileKey;
  const { state } = useOlderRecords(
    'document-signatures',
    isOld ? { field: 'documentId', from: id } : null,
  );
  return useLoadState('document-signatures') === 'ready' && state === 'ready';
}

export function SignatureRoster({ document }: { document: SiteDocument }): ReactElement {
  const { id, kind, title, date, notes, createdBy } = document;
  const { records } = useRuntime();
  const project = useProject();
  const userId = useUser().id;
  const isConnected = useIsConnected();
  const getName = usePersonNames();
  const { formatDate } = useDateFormats();
  const { pickOne } = useOptionPicker();
  const { isSharing, progress, shareReport } = useShareFile();
  const attachedDocument = useRecord('documents', document.attachedDocumentId);
  const personOptions = usePersonOptions();
  const collector = useSignatureCollector(document);
  const hasSignatures = useHasSignatures(document);
  const signers = useSigners(document);
  const { query, setQuery, results } = useSearch(signers, getSignerName);
  const unsigned = signers.filter(({ signature }) => !signature);
  const sections = useMemo(
    () => [
      { title: 'Yet to sign', items: results.filter(({ signature }) => !signature) },
      { title: 'Signed', items: results.filter(({ signature }) => signature) },
    ],
    [results],
  );
  const nextSigner = unsigned.find((signer) => collector.canCollect(signer.id));

  function shareSheet(): void {
    const sheet = { document, signers, isUpToDate: isConnected && hasSignatures };
    void shareReport(createSignedSheetReport(sheet, project, records.getRecords));
  }

  function addSigner(): void {
    const listedIds = new Set(signers.map((signer) => signer.id));
    pickOne({
      title: 'Who else is signing?',
      options: personOptions.filter(({ value }) => !listedIds.has(value)),
      onChange: (pickedId) => pickedId && collector.collectSignature(pickedId),
    });
  }

  function renderFooter(): ReactElement {
    if (nextSigner && kind !== 'hse') {
      return (
        <Button
          icon={PenLine}
          label={nextSigner.id === userId ? 'Sign for myself' : `Pass to ${nextSigner.name}`}
          onPress={() => collector.collectSignature(nextSigner.id)}
        />
      );
    }
    return (
      <Button icon={Share} label="Share signed sheet" isLoading={isSharing} onPress={shareSheet} />
    );
  }

  const isListed = signers.some((signer) => signer.id === userId);
  return (
    <Screen
      title={title}
      subtitle={joinParts(
        title !== DOCUMENT_KIND_LABELS[kind] && DOCUMENT_KIND_LABELS[kind],
        formatDate(date),
      )}
      isScrollable={false}
      toolbar={isSharing && <ProgressBar label="Making the file" fraction={progress} />}
      actions={
        <>
          {collector.canCollectForOthers && kind !== 'hse' && (
            <IconButton icon={UserPlus} label="Add someone" onPress={addSigner} />
          )}
          <IconButton
            icon={Share}
            label="Share as PDF"
            isDisabled={isSharing}
            onPress={shareSheet}
          />
        </>
      }
      footer={renderFooter()}
    >
      <RecordList
        loadState="ready"
        sections={sections}
        header={
          <>
            <SummaryMetrics
              metrics={[
                { label: 'Signed', value: signers.length - unsigned.length, tone: 'green' },
                { label: 'To sign', value: unsigned.length, tone: 'orange' },
                { label: 'People', value: signers.length },
              ]}
            />
            <ListControls>
              <SendStateNotice entity="documents" id={id} />
              {!hasSignatures && (
                <Notice icon={CloudOff} title="Some signatures may not be on this phone yet" />
              )}
              <AppText variant="secondary">
                {`${kind === 'hse' ? 'Issued' : 'Led'} by ${getName(createdBy)}`}
              </AppText>
              {notes !== '' && <AppText>{notes}</AppText>}
              {!isListed && collector.canCollect(userId) && createdBy !== userId && (
                <Button
                  variant="secondary"
                  label="I attended too"
                  onPress={() => collector.collectSignature(userId)}
                />
              )}
              {signers.length > MAX_UNSEARCHED_SIGNERS && (
                <SearchInput placeholder="Name" value={query} onChange={setQuery} />
              )}
            </ListControls>
            {attachedDocument && <DocumentFileLink document={attachedDocument} />}
          </>
        }
        onClearFilters={query !== '' && (() => setQuery(''))}
        empty={{ icon: PenLine, title: 'Nobody is listed', message: 'Add someone to sign.' }}
        renderItem={(signer) => <SignerRow signer={signer} collector={collector} />}
      />
    </Screen>
  );
}
