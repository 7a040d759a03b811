import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, type ReactElement } from 'react';

import { RecordList } from '@/components/common/RecordList';
import { RecordLoader } from '@/components/common/RecordLoader';
import { Screen } from '@/components/common/Screen';
import { HazardRow } from '@/components/hazards/HazardRow';
import { sortBy } from '@/domain/collections';
import type { HazardAssessment, HazardViewer } from '@/domain/hazards';
import { useLoadState, useRecords } from '@/hooks/useRecords';

import { useHazardViewer } from '../useHazardViewer';

interface Props {
  title: string;
  emptyMessage: string;
  params: { id?: string; initialValues?: { workPackId?: string; authorId?: string } };
  isEligible(assessment: HazardAssessment, viewer: HazardViewer): boolean;
  children(assessment: HazardAssessment): ReactElement;
}

/** For a form that acts on an assessment: asks which one, unless the route names it or one fits. */
export function AssessmentChooser(props: Props): ReactElement {
  const { title, emptyMessage, params, isEligible, children } = props;
  const { workPackId, authorId } = params.initialValues ?? {};
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const viewer = useHazardViewer();
  const loadState = useLoadState('hazard-assessments');
  const candidates = useRecords('hazard-assessments').filter(
    (assessment) =>
      isEligible(assessment, viewer) &&
      (!workPackId || assessment.workPackId === workPackId) &&
      (!authorId || assessment.createdBy === authorId),
  );
  const onlyCandidateId = !params.id && candidates.length === 1 ? candidates[0]?.id : undefined;
  useEffect(() => {
    if (onlyCandidateId) navigation.setParams({ id: onlyCandidateId });
  }, [navigation, onlyCandidateId]);

  if (params.id) {
    return (
      <RecordLoader entity="hazard-assessments" id={params.id} title={title}>
        {children}
      </RecordLoader>
    );
  }
  const items = sortBy(candidates, ({ createdAt }) => createdAt, 'descending');
  return (
    <Screen title={title} subtitle="Choose an assessment" isScrollable={false}>
      <RecordList
        loadState={loadState}
        sections={[{ items }]}
        empty={{ icon: ShieldCheck, title: 'None to choose from', message: emptyMessage }}
        renderItem={(assessment) => (
          <HazardRow
            assessment={assessment}
            onPress={() => navigation.setParams({ id: assessment.id })}
          />
        )}
      />
    </Screen>
  );
}
