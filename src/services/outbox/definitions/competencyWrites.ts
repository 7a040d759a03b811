import type { WriteDefinitions } from '../writeDefinition';

export const competencyWrites: WriteDefinitions = {};
