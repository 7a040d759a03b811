import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RecentAttendance } from '@/components/attendance/RecentAttendance';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { useRouter } from '@/hooks/useRoutes';
import { usePermission, useUser } from '@/hooks/useSession';
import { CompetencySection } from '@/screens/people/components/CompetencySection';

import { AccountSection } from './components/AccountSection';
import { EmployeeIdCard } from './components/EmployeeIdCard';
import { OwnStatusCard } from './components/OwnStatusCard';

export function YouScreen(): ReactElement {
  const { openRoute } = useRouter();
  const userId = useUser().id;
  const canSignIn = usePermission('attendance:self');
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmployeeIdCard />
      {canSignIn && <OwnStatusCard />}
      <RecentAttendance
        title="My Attendance"
        userId={userId}
        onOpenAll={() => openRoute('myAttendance')}
      />
      <CompetencySection userId={userId} />
      <AccountSection />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: COLORS.background },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: 0 },
});
