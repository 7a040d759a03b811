import type { WriteDefinitions } from '../writeDefinition';

export const workPackWrites: WriteDefinitions = {};
