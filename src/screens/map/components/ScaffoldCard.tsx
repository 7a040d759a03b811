import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { Column, Row } from '@/components/common/Stack';
import { STATUS_APPEARANCES } from '@/components/tags/statusAppearance';
import { StatusTile } from '@/components/tags/StatusTile';
import { TagRow } from '@/components/tags/TagRow';
import { SPACING } from '@/constants/spacing';
import type { Tower } from '@/domain/map/scene';
import { isActive } from '@/domain/tagStatus';
import { joinParts } from '@/domain/text';
import { useRecord } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useTagStatuses } from '@/hooks/useTagStatus';

interface Props {
  tower: Tower;
  onClose(): void;
}

/** The selected scaffold, with a row for each of its active tags. */
export function ScaffoldCard({ tower, onClose }: Props): ReactElement {
  const { id, name, area, heightM, status } = tower;
  const { openRoute, canOpenRoute } = useRouter();
  const tags = useTagStatuses().getScaffoldTags(id).filter(isActive);
  const workPackId = useRecord('scaffolds', id)?.workPackId;
  const { label, instruction, tone, icon } = STATUS_APPEARANCES[status];
  const openScaffold = (): void => openRoute('scaffoldDetail', { id });
  return (
    <>
      <Column gap="none" style={styles.header}>
        <Row>
          <AppText role="heading" variant="header" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          <IconButton icon={X} label="Close the scaffold card" onPress={onClose} />
        </Row>
        <Row gap="xs" isWrapping>
          <Badge label={joinParts(label, instruction.toLowerCase())} tone={tone} icon={icon} />
          <Badge label={`${heightM} m`} />
          {workPackId ? <Badge label={workPackId} /> : area !== '' && <Badge label={area} />}
        </Row>
      </Column>
      {tags.map((tag) => (
        <TagRow key={tag.id} tag={tag} detail="" />
      ))}
      {tags.length === 0 && (
        <ListRow
          title="No active tag"
          subtitle="Stay off it until it is tagged."
          leading={<StatusTile status={status} />}
          onPress={canOpenRoute('scaffoldDetail') ? openScaffold : undefined}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingBottom: SPACING.xs },
  name: { flex: 1 },
});
