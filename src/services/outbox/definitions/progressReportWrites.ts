import type { WriteDefinitions } from '../writeDefinition';

export const progressReportWrites: WriteDefinitions = {};
