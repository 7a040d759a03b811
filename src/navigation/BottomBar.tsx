import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { useKeyboardVisible } from '@/hooks/useKeyboardVisible';
import { MicrophoneButton } from '@/screens/voice/MicrophoneButton';

import { TABS, type Tab } from './tabs';

export function BottomBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  if (useKeyboardVisible()) return null;

  function renderTab({ name, label, icon: Icon }: Tab): ReactElement {
    const route = state.routes.find((candidate) => candidate.name === name);
    const isActive = route === state.routes[state.index];
    const color = isActive ? COLORS.brand : COLORS.textSecondary;

    function handlePress(): void {
      // The tab's stack handles this event by returning to its first screen.
      navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
      if (!isActive) navigation.navigate(name);
    }

    return (
      <Touchable
        key={name}
        role="tab"
        aria-label={label}
        aria-selected={isActive}
        onPress={handlePress}
        style={styles.tab}
      >
        <Icon color={color} size={24} />
        <AppText variant="caption" color={color} maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.slice(0, 2).map(renderTab)}
      <MicrophoneButton />
      {TABS.slice(2).map(renderTab)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  tab: { flex: 1, minHeight: 68, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
