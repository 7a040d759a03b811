import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { InboxButton } from '@/components/messages/InboxButton';
import { COLORS } from '@/constants/colors';
import { SIZES, SPACING } from '@/constants/spacing';
import { useRouter } from '@/hooks/useRoutes';
import { useProject } from '@/hooks/useSession';

export function HomeHeader(): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const { name } = useProject();
  return (
    <Row gap="none" style={styles.header}>
      <Touchable
        aria-label={`Project: ${name}`}
        onPress={() => openRoute('projectSwitch')}
        style={styles.brand}
      >
        <AppText variant="header" style={styles.wordmark}>
          PUTLOG
        </AppText>
        <View style={styles.rule} />
        <Row gap="xs">
          <AppText variant="secondary" numberOfLines={1} style={styles.projectName}>
            {name}
          </AppText>
          <ChevronDown color={COLORS.textSecondary} size={SIZES.smallIcon} />
        </Row>
      </Touchable>
      {canOpenRoute('search') && (
        <IconButton icon={Search} label="Search the project" onPress={() => openRoute('search')} />
      )}
      {canOpenRoute('inbox') && <InboxButton />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingTop: SPACING.sm },
  brand: { flex: 1, gap: 3 },
  wordmark: { fontWeight: '800', letterSpacing: 5 },
  rule: { width: 120, height: 1, backgroundColor: COLORS.textSecondary },
  projectName: { flexShrink: 1 },
});
