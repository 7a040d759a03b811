import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES } from '@/constants/spacing';
import { getInitials } from '@/domain/text';
import { TONES, type Tone } from '@/theme/tones';

import { AppText } from './AppText';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  isSolid?: boolean;
  size?: number;
}

/** Memoised, because the icon's SVG is the most expensive part of a list row. */
export const IconTile = memo(function IconTile(props: Props): ReactElement {
  const { icon: Icon, tone = 'neutral', isSolid = false, size = SIZES.iconTile } = props;
  const { solid, onSolid, tint, text } = TONES[tone];
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: isSolid ? solid : tint }]}
    >
      <Icon color={isSolid ? onSolid : text} size={size / 2} />
    </View>
  );
});

/** A tile with one or two characters, such as a day of the month. */
export function TextTile({ text }: { text: string }): ReactElement {
  return (
    <View aria-hidden style={[styles.tile, styles.textTile]}>
      <AppText variant="strong" color={TONES.neutral.text} maxFontSizeMultiplier={1.2}>
        {text}
      </AppText>
    </View>
  );
}

export function Avatar({ name }: { name: string }): ReactElement {
  return <TextTile text={getInitials(name)} />;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.input },
  textTile: {
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    backgroundColor: TONES.neutral.tint,
  },
});
