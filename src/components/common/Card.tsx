import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/spacing';

import { AppText } from './AppText';
import { Column, Row } from './Stack';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps): ReactElement {
  return <Column style={[styles.card, styles.padded, style]}>{children}</Column>;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

/** A card without padding that draws a line between its rows. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function SectionTitle({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <Row>
      <AppText role="heading" variant="label" color={COLORS.textSecondary} style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="label" color={COLORS.textSecondary}>
          {detail}
        </AppText>
      )}
    </Row>
  );
}

interface SectionProps {
  title: string;
  detail?: string;
  children: ReactNode;
}

export function Section({ title, detail, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <SectionTitle title={title} detail={detail} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.surface,
  },
  padded: { padding: SPACING.lg },
  divider: { height: 1, backgroundColor: COLORS.border },
  title: { flex: 1 },
});
