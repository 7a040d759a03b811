import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useRouter } from '@/hooks/useRoutes';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Icon buttons or a badge, at the right of the header. */
  actions?: ReactNode;
  /** Pinned under the header. */
  toolbar?: ReactNode;
  /** The main action, pinned above the bottom bar. */
  footer?: ReactNode;
  /** False for a screen that holds a list or a map, which then fills it with no padding. */
  isScrollable?: boolean;
  /** Replaces closing the screen, for a screen with steps. */
  onBack?(): void;
  children: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const {
    title,
    subtitle,
    actions,
    toolbar,
    footer,
    isScrollable = true,
    onBack,
    children,
  } = props;
  const { goBack } = useRouter();
  useAndroidBackButton(useIsFocused() ? onBack : undefined);
  const routeKey = useRoute().key;
  const hasBackButton = useNavigationState((state) => state.routes[0]?.key !== routeKey);
  return (
    <View style={styles.screen}>
      <Row gap="none" style={[styles.header, !hasBackButton && styles.rootHeader]}>
        {hasBackButton && <IconButton icon={ChevronLeft} label="Back" onPress={onBack ?? goBack} />}
        <Column gap="none" isFlexible>
          <AppText role="heading" variant="header" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {actions}
      </Row>
      {toolbar}
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  header: {
    minHeight: 56,
    padding: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  rootHeader: { paddingLeft: SPACING.lg },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
});
