import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Stack';
import type { StatusAppearance } from '@/components/tags/statusAppearance';
import { RADIUS, SPACING } from '@/constants/spacing';
import { TONES } from '@/theme/tones';

export function StatusBanner(props: StatusAppearance & { message: string }): ReactElement {
  const { label, instruction, tone, icon: Icon, message } = props;
  const { solid, onSolid } = TONES[tone];
  return (
    <Column accessible role="alert" style={[styles.banner, { backgroundColor: solid }]}>
      <Row gap="md">
        <Icon color={onSolid} size={40} />
        <Column gap="none" isFlexible>
          <AppText variant="overline" color={onSolid}>
            {label}
          </AppText>
          <AppText variant="largeFigure" color={onSolid}>
            {instruction}
          </AppText>
        </Column>
      </Row>
      {message !== '' && (
        <>
          <View style={[styles.rule, { backgroundColor: onSolid }]} />
          <AppText variant="strong" color={onSolid}>
            {message}
          </AppText>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.lg, borderRadius: RADIUS.card },
  rule: { height: 1, opacity: 0.25 },
});
