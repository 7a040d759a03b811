import type { WriteDefinitions } from '../writeDefinition';

export const inventoryWrites: WriteDefinitions = {};
