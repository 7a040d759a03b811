import type { DetailParams, FormParams, RoutesFor } from '../routeDefinition';

export type DocumentRouteParams = {
  documents: undefined;
  documentDetail: DetailParams;
  dailyBriefing: FormParams<'dailyBriefing'>;
  toolboxTalk: FormParams<'toolboxTalk'>;
  documentAcknowledgement: FormParams<'documentAcknowledgement'>;
};

export const documentRoutes: RoutesFor<DocumentRouteParams> = {};
