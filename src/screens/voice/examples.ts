import type { RouteName } from '@/navigation/types';

export interface Example {
  route: RouteName;
  phrase: string;
}

const EXAMPLE_COUNT = 3;
const GENERAL_EXAMPLES: Example[] = [
  { route: 'progressReport', phrase: 'We used 32 5 foot ledgers' },
  { route: 'hazardAssessment', phrase: 'Start an FLHA' },
  { route: 'tags', phrase: 'Which tags expire this week?' },
  { route: 'selfSignIn', phrase: 'Sign me in' },
  { route: 'timesheets', phrase: 'Last week’s timesheets' },
  { route: 'outbox', phrase: 'What’s waiting to send?' },
];
const EXAMPLES_BY_SCREEN: Partial<Record<string, Example[]>> = {
  tagDetail: [
    { route: 'tagInspection', phrase: 'Inspect this' },
    { route: 'tagStatusChange', phrase: 'Red tag this, bent standard' },
    { route: 'requisition', phrase: 'Requisition to strip this by Friday' },
  ],
  workPackDetail: [{ route: 'workPack', phrase: 'Put this work pack on hold' }],
  progressReport: [
    { route: 'progressReport', phrase: 'Add 10 base jacks' },
    { route: 'progressReport', phrase: 'Seven till three' },
  ],
};

/** Returns phrases for the current screen first, and only those that the account can use. */
export function listExamples(
  routeName: string,
  canOpenRoute: (name: RouteName) => boolean,
): Example[] {
  return [...(EXAMPLES_BY_SCREEN[routeName] ?? []), ...GENERAL_EXAMPLES]
    .filter(({ route }) => canOpenRoute(route))
    .slice(0, EXAMPLE_COUNT);
}
