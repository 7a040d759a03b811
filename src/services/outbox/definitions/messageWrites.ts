import type { WriteDefinitions } from '../writeDefinition';

export const messageWrites: WriteDefinitions = {};
