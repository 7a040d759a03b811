import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { inputStyles } from '@/components/common/Input';
import { Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { FieldError } from '@/components/form/Field';
import { COLORS } from '@/constants/colors';
import { RADIUS, SIZES, SPACING } from '@/constants/spacing';
import { TYPOGRAPHY } from '@/constants/typography';
import type { ThreadParent } from '@/domain/threads';
import { MAX_LONG_TEXT_LENGTH } from '@/domain/validation';

import { useMessageDraft } from '../useMessageDraft';

const MAX_INPUT_HEIGHT = 132;

interface Props {
  parent: ThreadParent;
  draftId?: string;
  onSent(): void;
}

export function MessageComposer({ parent, draftId, onSent }: Props): ReactElement {
  const { text, saveState, flushSave, changeText, sendMessage } = useMessageDraft(parent, draftId);
  return (
    <>
      {saveState === 'failed' && text !== '' && (
        <FieldError message="This phone could not save your text. Free up some space." />
      )}
      <Row style={styles.row}>
        <TextInput
          aria-label="Message"
          placeholder="Write a message"
          placeholderTextColor={COLORS.textSecondary}
          multiline
          maxLength={MAX_LONG_TEXT_LENGTH}
          value={text}
          onChangeText={changeText}
          onBlur={flushSave}
          style={[inputStyles.box, styles.input]}
        />
        <Touchable
          aria-label="Send"
          disabled={text.trim() === ''}
          onPress={() => sendMessage().then(onSent)}
          style={styles.button}
        >
          <SendHorizontal color={COLORS.textInverse} size={SIZES.icon} />
        </Touchable>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    paddingRight: SPACING.md,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: COLORS.text,
  },
  button: {
    width: SIZES.button,
    height: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.primary,
  },
});
