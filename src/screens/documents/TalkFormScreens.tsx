import type { ReactElement } from 'react';

import type { RouteProps } from '@/navigation/types';

import { TalkForm } from './components/TalkForm';

export function DailyBriefingScreen({ params }: RouteProps<'dailyBriefing'>): ReactElement {
  return <TalkForm kind="briefing" initialValues={params.initialValues} />;
}

export function ToolboxTalkScreen({ params }: RouteProps<'toolboxTalk'>): ReactElement {
  return <TalkForm kind="toolbox" initialValues={params.initialValues} />;
}
