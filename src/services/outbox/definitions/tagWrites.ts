import type { WriteDefinitions } from '../writeDefinition';

export const tagWrites: WriteDefinitions = {};
