import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { PresenceSummary } from '@/components/attendance/PresenceSummary';
import { RecentAttendance } from '@/components/attendance/RecentAttendance';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Avatar } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { RecordLoader } from '@/components/common/RecordLoader';
import { Screen } from '@/components/common/Screen';
import { Column, Row } from '@/components/common/Stack';
import { joinParts } from '@/domain/text';
import { useOpenSignIn } from '@/hooks/useAttendance';
import { usePhoneCall } from '@/hooks/usePhoneCall';
import { useRecord } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { usePermission, useUser } from '@/hooks/useSession';
import type { RouteProps } from '@/navigation/types';
import type { RecordOf } from '@/types/api';

import { CompetencySection } from './components/CompetencySection';

interface Props {
  person: RecordOf<'people'>;
}

function IdentityCard({ person }: Props): ReactElement {
  const callPerson = usePhoneCall();
  const company = useRecord('companies', person.companyId);
  const crew = useRecord('crews', person.crewId);
  return (
    <Card>
      <Row gap="md">
        <Avatar name={person.name} />
        <Column gap="none" isFlexible>
          <AppText variant="strong">{company?.name ?? 'No company'}</AppText>
          <AppText variant="secondary">{crew?.name ?? 'No crew'}</AppText>
          {person.phone !== '' && <AppText variant="secondary">{person.phone}</AppText>}
        </Column>
        {person.phone !== '' && (
          <IconButton
            isOutlined
            icon={Phone}
            label={`Call ${person.name}`}
            onPress={() => callPerson(person)}
          />
        )}
      </Row>
    </Card>
  );
}

function PresenceCard({ person: { id, isActive } }: Props): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const isOnSite = useOpenSignIn(id) !== undefined;
  const routeName = isOnSite ? 'crewSignOut' : 'crewSignIn';
  return (
    <Card>
      <PresenceSummary userId={id} />
      {canOpenRoute(routeName) && (isActive || isOnSite) && (
        <Button
          variant="secondary"
          label={isOnSite ? 'Sign out of site' : 'Sign in to site'}
          onPress={() => openRoute(routeName, { id })}
        />
      )}
    </Card>
  );
}

function PersonProfile({ person }: Props): ReactElement {
  const { id } = person;
  const { openRoute, canOpenRoute } = useRouter();
  const isOwn = useUser().id === id;
  const canReadAttendance = usePermission('attendance:read') || isOwn;
  const canReadCompetencies = usePermission('competencies:read') || isOwn;
  const canEvaluate = canOpenRoute('competencyEvaluation') && !isOwn && person.isActive;
  return (
    <Screen
      title={person.name}
      subtitle={joinParts(person.jobTitle, `No. ${person.employeeNumber}`)}
      footer={
        canEvaluate && (
          <Button
            icon={ClipboardPen}
            label="Evaluate a competency"
            onPress={() => openRoute('competencyEvaluation', { id })}
          />
        )
      }
    >
      {!person.isActive && <Notice title="No longer on this project" />}
      <IdentityCard person={person} />
      {canReadAttendance && <PresenceCard person={person} />}
      {canReadCompetencies && <CompetencySection userId={id} />}
      {canReadAttendance && (
        <RecentAttendance
          title="Attendance"
          userId={id}
          onOpenAll={() =>
            isOwn ? openRoute('myAttendance') : openRoute('personAttendance', { id })
          }
        />
      )}
    </Screen>
  );
}

export function PersonDetailScreen({ params }: RouteProps<'personDetail'>): ReactElement {
  return (
    <RecordLoader entity="people" id={params.id} title="Profile">
      {(person) => <PersonProfile person={person} />}
    </RecordLoader>
  );
}
