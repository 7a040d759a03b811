import type { WriteDefinitions } from '../writeDefinition';

export const leaseWrites: WriteDefinitions = {};
