import type { DetailParams, FormParams, RoutesFor } from '../routeDefinition';

export type YardRouteParams = {
  leases: undefined;
  leaseDetail: DetailParams;
  inventory: undefined;
  inventoryItemDetail: DetailParams;
  inbox: undefined;
  thread: { parentType: 'requisition' | 'scaffold'; parentId: string };
  leaseStart: FormParams<'leaseStart'>;
  leaseEnd: FormParams<'leaseEnd'>;
  inventoryMovement: FormParams<'inventoryMovement'>;
  threadMessage: FormParams<'threadMessage'>;
};

export const yardRoutes: RoutesFor<YardRouteParams> = {};
