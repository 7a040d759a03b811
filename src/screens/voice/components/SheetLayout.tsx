import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button, type ButtonProps } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Column, Row } from '@/components/common/Stack';
import { SheetBody } from '@/components/overlay/BottomSheet';
import { SPACING } from '@/constants/spacing';

interface Props {
  children: ReactNode;
  /** A line above the buttons. */
  note?: string;
  onType?(): void;
  onSpeak?(): void;
  action: ButtonProps;
}

/** Scrolling content above buttons that stay in view. */
export function SheetLayout({ children, note, onType, onSpeak, action }: Props): ReactElement {
  return (
    <>
      <SheetBody>{children}</SheetBody>
      <Column style={styles.footer}>
        {note !== undefined && (
          <AppText variant="secondary" style={styles.note}>
            {note}
          </AppText>
        )}
        <Row>
          {onType && (
            <IconButton isOutlined icon={Keyboard} label="Type instead" onPress={onType} />
          )}
          {onSpeak && <IconButton isOutlined icon={Mic} label="Speak again" onPress={onSpeak} />}
          <Button isFlexible {...action} />
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  note: { textAlign: 'center' },
});
