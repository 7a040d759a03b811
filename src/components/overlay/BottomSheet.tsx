import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Stack';
import { COLORS } from '@/constants/colors';
import { DURATIONS_MS, RADIUS, SPACING } from '@/constants/spacing';

const ENTRY_OFFSET = 48;

interface Props {
  title: string;
  /** Fills most of the screen, for a sheet that holds a virtualised list. */
  isTall?: boolean;
  onClose(): void;
  children: ReactNode;
}

export function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

export function BottomSheet({ title, isTall, onClose, children }: Props): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom;
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET));
  useEffect(() => {
    if (isMotionReduced) return undefined;
    const config = { toValue: 0, duration: DURATIONS_MS.long, useNativeDriver: true };
    const animation = Animated.timing(translateY, config);
    animation.start();
    return animation.stop;
  }, [translateY, isMotionReduced]);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[styles.sheet, isTall && styles.tall, { paddingBottom, transform: [{ translateY }] }]}
    >
      <SheetHandle />
      <Row style={styles.header}>
        <AppText role="heading" variant="header" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </Row>
      {children}
    </Animated.View>
  );
}

/** Padded, scrolling content for a sheet. */
export function SheetBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxHeight: '90%',
    marginTop: 'auto',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: COLORS.surface,
  },
  tall: { height: '90%' },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.borderStrong,
  },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  title: { flex: 1 },
  body: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
