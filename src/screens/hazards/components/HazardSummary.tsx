import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { ListCard, Section } from '@/components/common/Card';
import { Avatar } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SignatureImage } from '@/components/common/SignatureImage';
import { SPACING } from '@/constants/spacing';
import type { HazardAssessment } from '@/domain/hazards';
import { usePersonNames } from '@/hooks/useRecords';
import { useDateFormats } from '@/hooks/useTime';

/** The signed content of an assessment: its hazards, controls and crew. */
export function HazardSummary({ assessment }: { assessment: HazardAssessment }): ReactElement {
  const { hazards, userIds, signatures } = assessment;
  const getName = usePersonNames();
  const { formatTime } = useDateFormats();
  return (
    <>
      <Section title="Hazards and controls">
        <ListCard>
          {hazards.map(({ text, control }, index) => (
            <View key={index} style={styles.hazard}>
              <AppText variant="strong">{text}</AppText>
              <AppText>{control}</AppText>
            </View>
          ))}
        </ListCard>
      </Section>
      <Section title="Crew" detail={`${signatures.length} of ${userIds.length} signed`}>
        <ListCard>
          {userIds.map((userId) => {
            const signature = signatures.find((candidate) => candidate.userId === userId);
            return (
              <ListRow
                key={userId}
                title={getName(userId)}
                subtitle={signature && `Signed ${formatTime(signature.at)}`}
                leading={<Avatar name={getName(userId)} />}
                trailing={
                  signature ? (
                    <SignatureImage mediaKey={signature.signatureUri} />
                  ) : (
                    <Badge label="Not signed" />
                  )
                }
              />
            );
          })}
        </ListCard>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  hazard: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
