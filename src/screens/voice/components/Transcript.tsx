import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/spacing';
import type { TextRange } from '@/voice/types';

interface Props {
  text: string;
  highlights?: TextRange[];
}

export function Transcript({ text, highlights = [] }: Props): ReactElement {
  return (
    <AppText variant="header" style={styles.transcript}>
      “
      {highlights.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(highlights[index - 1]?.end ?? 0, start)}
          <Text style={styles.highlight}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(highlights.at(-1)?.end ?? 0)}”
    </AppText>
  );
}

const styles = StyleSheet.create({
  transcript: { fontWeight: '500', lineHeight: 28 },
  highlight: { borderRadius: RADIUS.chip, backgroundColor: COLORS.brandTint },
});
