import type { WriteDefinitions } from '../writeDefinition';

export const documentWrites: WriteDefinitions = {};
