import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { BrandMark } from '@/components/common/BrandMark';
import { Column } from '@/components/common/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

interface Props {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The white page with the mark and a large title, for screens that come before Home. */
export function AuthLayout({ title, subtitle, children }: Props): ReactElement {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Column gap="lg">
          <BrandMark />
          <Column gap="xs">
            <AppText role="heading" variant="display">
              {title}
            </AppText>
            <AppText color={COLORS.textSecondary}>{subtitle}</AppText>
          </Column>
        </Column>
        <Column gap="lg">{children}</Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.surface },
  content: { gap: SPACING.xxxl, padding: SPACING.xxl, paddingTop: 72 },
});
