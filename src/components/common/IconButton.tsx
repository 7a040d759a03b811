import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '@/constants/colors';
import { RADIUS, SIZES } from '@/constants/spacing';

import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  color?: string;
  isOutlined?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon: Icon, color = COLORS.text, ...props }: Props): ReactElement {
  return (
    <Touchable
      aria-label={props.label}
      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      style={[styles.button, props.isOutlined && styles.outlined]}
    >
      <Icon color={color} size={SIZES.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.surface,
  },
});
