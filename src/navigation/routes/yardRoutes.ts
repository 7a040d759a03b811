import type { ThreadParent } from '@/domain/threads';
import { InventoryItemScreen } from '@/screens/inventory/InventoryItemScreen';
import { InventoryListScreen } from '@/screens/inventory/InventoryListScreen';
import { InventoryMovementScreen } from '@/screens/inventory/InventoryMovementScreen';
import { MovementDetailScreen } from '@/screens/inventory/MovementDetailScreen';
import { LeaseDetailScreen } from '@/screens/leases/LeaseDetailScreen';
import { LeaseEndScreen } from '@/screens/leases/LeaseEndScreen';
import { LeaseListScreen } from '@/screens/leases/LeaseListScreen';
import { LeaseStartScreen } from '@/screens/leases/LeaseStartScreen';
import { InboxScreen } from '@/screens/messages/InboxScreen';
import { ThreadMessageScreen } from '@/screens/messages/ThreadMessageScreen';
import { ThreadScreen } from '@/screens/messages/ThreadScreen';

import type { DetailParams, FormParams, RoutesFor } from '../routeDefinition';

export type YardRouteParams = {
  leases: undefined;
  leaseDetail: DetailParams;
  inventory: undefined;
  inventoryItemDetail: DetailParams;
  inventoryMovementDetail: DetailParams;
  inbox: undefined;
  thread: ThreadParent & { draftId?: string };
  leaseStart: FormParams<'leaseStart'>;
  leaseEnd: FormParams<'leaseEnd'>;
  inventoryMovement: FormParams<'inventoryMovement'>;
  threadMessage: FormParams<'threadMessage'>;
};

export const yardRoutes: RoutesFor<YardRouteParams> = {
  leases: {
    title: 'Leases',
    area: 'leases',
    permission: 'leases:read',
    component: LeaseListScreen,
    isInMenu: true,
  },
  leaseDetail: {
    title: 'Lease',
    area: 'leases',
    permission: 'leases:read',
    component: LeaseDetailScreen,
  },
  leaseStart: {
    title: 'Lease handover',
    area: 'leases',
    permission: 'leases:write',
    component: LeaseStartScreen,
    isInMenu: true,
  },
  leaseEnd: {
    title: 'Off-hire',
    area: 'leases',
    permission: 'leases:write',
    component: LeaseEndScreen,
    isInMenu: true,
  },
  inventory: {
    title: 'Yard inventory',
    area: 'inventory',
    permission: 'inventory:read',
    component: InventoryListScreen,
    isInMenu: true,
  },
  inventoryItemDetail: {
    title: 'Component',
    area: 'inventory',
    permission: 'inventory:read',
    component: InventoryItemScreen,
  },
  inventoryMovementDetail: {
    title: 'Stock movement',
    area: 'inventory',
    permission: 'inventory:read',
    component: MovementDetailScreen,
  },
  inventoryMovement: {
    title: 'New stock movement',
    area: 'inventory',
    permission: 'inventory:write',
    component: InventoryMovementScreen,
    isInMenu: true,
  },
  inbox: {
    title: 'Inbox',
    area: 'messages',
    permission: 'messages:read',
    component: InboxScreen,
    isInMenu: true,
  },
  thread: {
    title: 'Thread',
    area: 'messages',
    permission: 'messages:read',
    component: ThreadScreen,
  },
  threadMessage: {
    title: 'New message',
    area: 'messages',
    permission: 'messages:write',
    component: ThreadMessageScreen,
    isInMenu: true,
  },
};
