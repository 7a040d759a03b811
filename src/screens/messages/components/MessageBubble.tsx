import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SendStateBadge } from '@/components/common/SendState';
import { Column, Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/spacing';
import type { Message } from '@/domain/threads';
import { useSendState } from '@/hooks/useOutbox';
import { usePersonNames } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useUser } from '@/hooks/useSession';
import { useDateFormats } from '@/hooks/useTime';

export type BubbleMessage = Pick<Message, 'id' | 'authorId' | 'text' | 'at'>;

export function MessageBubble({ message }: { message: BubbleMessage }): ReactElement {
  const { id, authorId, text, at } = message;
  const { openRoute } = useRouter();
  const { formatDateTime } = useDateFormats();
  const getName = usePersonNames();
  const isOwn = authorId === useUser().id;
  const isFailed = useSendState('messages', id) === 'failed';
  const content = (
    <Column gap="xs" style={isOwn ? styles.own : styles.other}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
        {!isOwn && (
          <AppText variant="label" color={COLORS.brand}>
            {getName(authorId)}
          </AppText>
        )}
        <AppText selectable={!isFailed} color={isOwn ? COLORS.textInverse : COLORS.text}>
          {text}
        </AppText>
      </View>
      <Row gap="xs">
        <AppText variant="caption">{isFailed ? 'Tap to fix' : formatDateTime(at)}</AppText>
        {isOwn && (
          <SendStateBadge entity="messages" id={id}>
            <Check color={COLORS.tagGreen} size={14} />
            <AppText variant="caption">Sent</AppText>
          </SendStateBadge>
        )}
      </Row>
    </Column>
  );
  if (!isFailed) return content;
  return (
    <Touchable aria-label={`${text}. Not sent. Open Outbox`} onPress={() => openRoute('outbox')}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  own: { alignItems: 'flex-end' },
  other: { alignItems: 'flex-start' },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  ownBubble: {
    borderBottomRightRadius: SPACING.xs,
    borderColor: COLORS.text,
    backgroundColor: COLORS.text,
  },
  otherBubble: {
    borderBottomLeftRadius: SPACING.xs,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
});
