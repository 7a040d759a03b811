import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/spacing';

/** The visual of a checkbox. The row around it takes the press. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Check color={COLORS.textInverse} size={18} strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: COLORS.textSecondary,
    borderRadius: RADIUS.chip,
  },
  checked: { borderColor: COLORS.primary, backgroundColor: COLORS.primary },
});
