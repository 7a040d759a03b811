import { DocumentAcknowledgementScreen } from '@/screens/documents/DocumentAcknowledgementScreen';
import { DocumentListScreen } from '@/screens/documents/DocumentListScreen';
import {
  DocumentDetailScreen,
  DocumentReaderScreen,
  DocumentSignaturesScreen,
} from '@/screens/documents/DocumentScreens';
import { DailyBriefingScreen, ToolboxTalkScreen } from '@/screens/documents/TalkFormScreens';

import type { DetailParams, FormParams, RoutesFor } from '../routeDefinition';

export type DocumentRouteParams = {
  documents: undefined;
  documentDetail: DetailParams;
  documentReader: DetailParams;
  documentSignatures: DetailParams;
  dailyBriefing: FormParams<'dailyBriefing'>;
  toolboxTalk: FormParams<'toolboxTalk'>;
  documentAcknowledgement: FormParams<'documentAcknowledgement'>;
};

const FOR_READERS = { area: 'documents', permission: 'documents:read' } as const;
const TALK_FORM = { area: 'documents', permission: 'documents:write', isInMenu: true } as const;

export const documentRoutes: RoutesFor<DocumentRouteParams> = {
  documents: {
    ...FOR_READERS,
    title: 'Briefings and documents',
    component: DocumentListScreen,
    isInMenu: true,
  },
  documentDetail: { ...FOR_READERS, title: 'Document', component: DocumentDetailScreen },
  documentReader: { ...FOR_READERS, title: 'Document', component: DocumentReaderScreen },
  documentSignatures: {
    title: 'Signatures',
    area: 'documents',
    permission: 'people:read',
    component: DocumentSignaturesScreen,
  },
  dailyBriefing: { ...TALK_FORM, title: 'Daily briefing', component: DailyBriefingScreen },
  toolboxTalk: { ...TALK_FORM, title: 'Toolbox talk', component: ToolboxTalkScreen },
  documentAcknowledgement: {
    title: 'Sign for a document',
    area: 'documents',
    permission: 'documents:sign',
    component: DocumentAcknowledgementScreen,
    isInMenu: true,
  },
};
