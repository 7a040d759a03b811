import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card, ListCard, Section } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { DetailRow, ListRow } from '@/components/common/ListRow';
import { PhotoStrip } from '@/components/common/PhotoStrip';
import { RecordLoader } from '@/components/common/RecordLoader';
import { Screen } from '@/components/common/Screen';
import { SendStateNotice } from '@/components/common/SendState';
import { SignatureImage } from '@/components/common/SignatureImage';
import { Column, Row } from '@/components/common/Stack';
import { TagRow } from '@/components/tags/TagRow';
import { TARGET_LABELS, type ChecklistAnswer, type Inspection } from '@/domain/inspections';
import { joinParts } from '@/domain/text';
import { usePersonNames, useRecord } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useDateFormats } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';

import { ANSWER_APPEARANCES } from './components/answerAppearance';
import { AssetRow } from './components/AssetRow';
import { NextInspectionActions, PhysicalTagNotice } from './components/FollowUp';
import { useInspectionReports } from './useInspectionReports';
import { useTargetNames } from './useTargetNames';

function AnswerLine({ answer }: { answer: ChecklistAnswer }): ReactElement {
  const { label, icon, tone } = ANSWER_APPEARANCES[answer.result];
  return (
    <Row>
      <Column isFlexible>
        <AppText>{answer.text}</AppText>
      </Column>
      <Badge label={label} icon={icon} tone={tone} />
    </Row>
  );
}

function InspectionDetail(props: { inspection: Inspection; isNew: boolean }): ReactElement {
  const { inspection, isNew } = props;
  const { id, targetType, targetId, result, answers, photoKeys, signatureUri } = inspection;
  const { openRoute } = useRouter();
  const { formatDateTime } = useDateFormats();
  const { isSharing, shareInspection } = useInspectionReports();
  const getName = usePersonNames();
  const getTargetName = useTargetNames();
  const tag = useRecord('tags', targetId);
  const asset = useRecord('assets', targetId);
  const defects = answers.filter((answer) => answer.result === 'fail');
  const otherPhotoKeys = photoKeys.filter((key) => !defects.some((d) => d.photoKeys.includes(key)));
  const { icon, tone } = ANSWER_APPEARANCES[result];
  return (
    <Screen
      title={`${TARGET_LABELS[targetType]} inspection`}
      subtitle={getTargetName(inspection)}
      actions={
        <IconButton
          icon={Share}
          label="Share report"
          isDisabled={isSharing}
          onPress={() => shareInspection(inspection)}
        />
      }
      footer={isNew && <NextInspectionActions inspection={inspection} />}
    >
      {isNew && <PhysicalTagNotice inspection={inspection} />}
      <ListCard>
        <ListRow
          title={result === 'fail' ? 'Failed' : 'Passed'}
          subtitle={joinParts(formatDateTime(inspection.at), getName(inspection.createdBy))}
          leading={<IconTile icon={icon} tone={tone} />}
          trailing={signatureUri && <SignatureImage mediaKey={signatureUri} height={32} />}
        />
        {tag && <TagRow tag={tag} detail="status now" />}
        {asset && (
          <AssetRow asset={asset} onPress={() => openRoute('assetDetail', { id: asset.id })} />
        )}
        {inspection.actionTaken !== '' && (
          <DetailRow label="Action taken" value={inspection.actionTaken} />
        )}
        {inspection.furtherAction !== '' && (
          <DetailRow label="Further action needed" value={inspection.furtherAction} />
        )}
      </ListCard>
      <SendStateNotice entity="inspections" id={id} />
      {defects.length > 0 && (
        <Section title="Defects">
          {defects.map((answer) => (
            <Card key={answer.itemId}>
              <AnswerLine answer={answer} />
              <AppText variant="strong">{answer.note}</AppText>
              {answer.photoKeys.length > 0 && <PhotoStrip mediaKeys={answer.photoKeys} />}
            </Card>
          ))}
        </Section>
      )}
      {otherPhotoKeys.length > 0 && (
        <Section title="Photos">
          <PhotoStrip mediaKeys={otherPhotoKeys} />
        </Section>
      )}
      <Section title={inspection.templateName}>
        <Card>
          {answers.map((answer) => (
            <AnswerLine key={answer.itemId} answer={answer} />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

export function InspectionDetailScreen({ params }: RouteProps<'inspectionDetail'>): ReactElement {
  return (
    <RecordLoader entity="inspections" id={params.id} title="Inspection">
      {(inspection) => <InspectionDetail inspection={inspection} isNew={params.isNew ?? false} />}
    </RecordLoader>
  );
}
