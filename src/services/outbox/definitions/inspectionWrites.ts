import type { WriteDefinitions } from '../writeDefinition';

export const inspectionWrites: WriteDefinitions = {};
