import { applyLineToItem, applyMovementToBalance, MOVEMENT_LABELS } from '@/domain/inventory';
import { formatMaterialLines } from '@/domain/materials';

import type { WriteDefinitions } from '../writeDefinition';

export const inventoryWrites: WriteDefinitions = {
  'inventory-movements': {
    area: 'inventory',
    describeWrite: ({ movementType, materials }, getRecords) => ({
      title: `Stock ${MOVEMENT_LABELS[movementType].toLowerCase()}`,
      subtitle: formatMaterialLines(materials, getRecords('inventory-items')),
    }),
    predictFields: () => ({ shortfallItemIds: [] }),
    getReferences: ({ scaffoldId }) => [{ entity: 'scaffolds', id: scaffoldId }],
    effects: {
      'inventory-items': (movement, { origin, records, isRestrictOnly }) =>
        movement.materials.flatMap(({ itemId, qty }) => {
          const item = records.get(itemId);
          if (isRestrictOnly || !item) return [];
          return [applyLineToItem(item, movement, qty, origin.createdAt)];
        }),
      'scaffold-balances': (movement, { origin, project, records, isRestrictOnly }) => {
        if (isRestrictOnly || !movement.scaffoldId) return [];
        const balance = records.get(movement.scaffoldId) ?? {
          id: movement.scaffoldId,
          projectId: project.id,
          revision: 0,
          createdBy: null,
          createdAt: origin.createdAt,
          qtyByItemId: {},
        };
        return [{ ...balance, qtyByItemId: applyMovementToBalance(balance.qtyByItemId, movement) }];
      },
    },
  },
};
