import type { WriteDefinitions } from '../writeDefinition';

export const requisitionWrites: WriteDefinitions = {};
