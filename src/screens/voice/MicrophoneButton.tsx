import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { useModals } from '@/components/overlay/ModalHost';
import { COLORS } from '@/constants/colors';
import { RADIUS, SHADOWS, SPACING } from '@/constants/spacing';

import { VoiceSheet } from './VoiceSheet';

const DIAMETER = 56;

export function MicrophoneButton(): ReactElement {
  const { openSheet } = useModals();
  return (
    <Touchable
      aria-label="Voice assistant"
      onPress={() =>
        openSheet({ title: 'Voice', render: (close) => <VoiceSheet onClose={close} /> })
      }
      style={styles.button}
    >
      <Mic color={COLORS.textInverse} size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.brand,
    boxShadow: SHADOWS.floating,
  },
});
