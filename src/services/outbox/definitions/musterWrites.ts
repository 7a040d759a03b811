import type { WriteDefinitions } from '../writeDefinition';

export const musterWrites: WriteDefinitions = {};
