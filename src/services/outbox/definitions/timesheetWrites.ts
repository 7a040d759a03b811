import type { WriteDefinitions } from '../writeDefinition';

export const timesheetWrites: WriteDefinitions = {};
