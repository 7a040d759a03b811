import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card, Divider } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Stack';
import { COLORS } from '@/constants/colors';
import { joinParts } from '@/domain/text';
import type { RouteName } from '@/navigation/types';

import type { CommandSummary } from '../describeCommand';
import { RouteIcon } from './RouteIcon';

interface Props {
  routeName: RouteName;
  title: string;
  summary: CommandSummary;
}

export function CommandCard({ routeName, title, summary: { details, rows } }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Row gap="md" accessible aria-live="polite" aria-label={[title, ...details].join(', ')}>
        <RouteIcon name={routeName} />
        <Column gap="none" isFlexible>
          <AppText variant="strong">{title}</AppText>
          {details.length > 0 && <AppText variant="secondary">{joinParts(...details)}</AppText>}
        </Column>
      </Row>
      {rows.map(({ label, count }, index) => (
        <Column key={index}>
          <Divider />
          <Row>
            <AppText style={styles.label}>{label}</AppText>
            {count !== undefined && <AppText variant="strong">{count}</AppText>}
          </Row>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: COLORS.input },
  label: { flex: 1 },
});
