import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { AREAS } from '@/constants/areas';
import { COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/spacing';
import { sumBy } from '@/domain/collections';
import { useRouter } from '@/hooks/useRoutes';
import { useThreads } from '@/hooks/useThreads';

const MAX_SHOWN_COUNT = 99;

export function InboxButton(): ReactElement {
  const { openRoute } = useRouter();
  const unreadCount = sumBy(useThreads().values(), (thread) => thread.unreadCount);
  return (
    <View>
      <IconButton
        icon={AREAS.messages.icon}
        label={unreadCount > 0 ? `Inbox: ${unreadCount} unread` : 'Inbox'}
        onPress={() => openRoute('inbox')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.count}>
          <AppText variant="caption" color={COLORS.textInverse} maxFontSizeMultiplier={1.1}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: SPACING.xs,
    right: 2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.brand,
    pointerEvents: 'none',
  },
});
