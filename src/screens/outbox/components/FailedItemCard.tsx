import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Stack';
import { COLORS } from '@/constants/colors';
import { getErrorMessage } from '@/constants/errorMessages';
import { joinParts } from '@/domain/text';
import { useRouter } from '@/hooks/useRoutes';
import { useRuntime } from '@/hooks/useRuntime';
import { useProject } from '@/hooks/useSession';
import { getWriteDefinition } from '@/services/outbox/definitions';
import { isRejected, type OutboxItem } from '@/services/outbox/outboxItem';

import { useOutboxActions } from '../useOutboxActions';

export function FailedItemCard({ item }: { item: OutboxItem }): ReactElement {
  const { getRecords } = useRuntime().records;
  const { openRoute } = useRouter();
  const { retryItem, editItem, discardItem } = useOutboxActions(item);
  const { describeWrite, errorMessages } = getWriteDefinition(item.entity);
  const { title, subtitle } = describeWrite(item.payload, getRecords);
  const isConflict = item.state === 'conflict';
  const isInProject = item.projectId === useProject().id;
  return (
    <Card style={styles.card}>
      <Row>
        <Column isFlexible>
          <AppText variant="strong">{joinParts(title, subtitle)}</AppText>
        </Column>
        <Badge label={isConflict ? 'Conflict' : 'Failed'} tone="red" icon={CircleAlert} />
      </Row>
      <AppText variant="secondary">
        {getErrorMessage(item.lastError?.code ?? '', errorMessages)}
        {item.lastError?.isTransient && ' It keeps retrying by itself.'}
        {!isInProject && ' It belongs to another project; switch to that one to change it.'}
      </AppText>
      <Row>
        <Button isFlexible variant="secondary" label="Discard" onPress={discardItem} />
        {!isConflict && isInProject && isRejected(item) && item.form && (
          <Button isFlexible variant="secondary" label="Edit" onPress={editItem} />
        )}
        {!isConflict && <Button isFlexible label="Retry" onPress={retryItem} />}
        {isConflict && isInProject && (
          <Button
            isFlexible
            label="Compare"
            onPress={() => openRoute('conflict', { id: item.id })}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderColor: COLORS.dangerBorder } });
