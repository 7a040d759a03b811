import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Column, Row } from '@/components/common/Stack';
import { SummaryMetrics } from '@/components/common/SummaryMetrics';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import type { Headcount } from '@/domain/headcount';
import { formatNumber } from '@/domain/text';
import { TONES } from '@/theme/tones';

interface Props {
  headcount: Headcount;
  hasEnded?: boolean;
}

function Headline({ headcount: { missing, expected }, hasEnded }: Props): ReactElement {
  if (expected.length === 0) return <AppText variant="figure">Nobody is signed in</AppText>;
  if (missing.length === 0) {
    return (
      <AppText variant="largeFigure" color={TONES.green.text}>
        Everyone accounted for
      </AppText>
    );
  }
  return (
    <Row style={styles.headline}>
      <AppText variant="display" color={COLORS.tagRed} style={styles.missingCount}>
        {formatNumber(missing.length)}
      </AppText>
      <AppText variant="header">{hasEnded ? 'not accounted for' : 'still missing'}</AppText>
    </Row>
  );
}

export function HeadcountFigures(props: Props): ReactElement {
  const { accounted, missing, expected } = props.headcount;
  return (
    <View style={styles.panel}>
      <Column gap="sm" style={styles.summary}>
        <Headline {...props} />
        <ProgressBar
          label="Share accounted for"
          fraction={accounted.length / expected.length}
          color={COLORS.tagGreen}
          trackColor={missing.length > 0 ? COLORS.dangerBorder : COLORS.border}
          height={10}
        />
      </Column>
      <SummaryMetrics
        metrics={[
          { label: 'Accounted', value: accounted.length, tone: 'green' },
          { label: 'Missing', value: missing.length, tone: missing.length > 0 ? 'red' : undefined },
          { label: 'Signed in', value: expected.length },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: COLORS.surface },
  summary: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  headline: { alignItems: 'baseline' },
  missingCount: { fontSize: 48, lineHeight: 54 },
});
