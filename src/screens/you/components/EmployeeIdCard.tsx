import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Column, Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { SheetBody } from '@/components/overlay/BottomSheet';
import { useModals } from '@/components/overlay/ModalHost';
import { COLORS } from '@/constants/colors';
import { RADIUS, SHADOWS, SPACING } from '@/constants/spacing';
import { formatBadgeCode } from '@/domain/badge';
import { isCompetencyValid } from '@/domain/competencies';
import { joinParts } from '@/domain/text';
import { useCompetencyNames, useLatestEvaluations } from '@/hooks/useCompetencies';
import { useRecord } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useSession';
import { useToday } from '@/hooks/useTime';

const CODE_SIZE = 100;
const ENLARGED_CODE_SIZE = 240;

/** The user's badge, on a lanyard that hangs from the top of the screen. */
export function EmployeeIdCard(): ReactElement {
  const { id, name, employeeNumber } = useUser();
  const { openSheet } = useModals();
  const person = useRecord('people', id);
  const company = useRecord('companies', person?.companyId);
  const today = useToday();
  const getCompetencyName = useCompetencyNames();
  const competencies = (useLatestEvaluations().get(id) ?? []).filter((evaluation) =>
    isCompetencyValid(evaluation, today),
  );
  const code = formatBadgeCode(id);

  function enlargeCode(): void {
    openSheet({
      title: name,
      render: () => (
        <SheetBody>
          <Column gap="xl" style={styles.enlarged}>
            <QRCode value={code} size={ENLARGED_CODE_SIZE} />
            <AppText variant="secondary">No. {employeeNumber} · Show this to be scanned</AppText>
          </Column>
        </SheetBody>
      ),
    });
  }

  return (
    <View>
      <View style={styles.lanyard} />
      <Column style={styles.card}>
        <View style={styles.slot} />
        <Row gap="md" style={styles.content}>
          <Column gap="xs" isFlexible>
            <AppText role="heading" variant="figure">
              {name}
            </AppText>
            <AppText variant="secondary">
              {joinParts(person?.jobTitle, `No.\u00a0${employeeNumber}`)}
            </AppText>
            {company && <AppText variant="secondary">{company.name}</AppText>}
            <Row gap="xs" isWrapping style={styles.competencies}>
              {competencies.map(({ templateId }) => (
                <Badge
                  key={templateId}
                  label={getCompetencyName(templateId)}
                  tone="green"
                  icon={BadgeCheck}
                />
              ))}
            </Row>
          </Column>
          <Touchable aria-label="Enlarge your badge code" onPress={enlargeCode}>
            <QRCode value={code} size={CODE_SIZE} color={COLORS.text} />
          </Touchable>
        </Row>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  lanyard: { width: 26, height: SPACING.xl, alignSelf: 'center', backgroundColor: COLORS.brand },
  card: {
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.floating,
  },
  slot: {
    width: 44,
    height: 6,
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.borderStrong,
  },
  content: { alignItems: 'flex-start' },
  competencies: { marginTop: SPACING.xs },
  enlarged: { alignItems: 'center', paddingVertical: SPACING.lg },
});
