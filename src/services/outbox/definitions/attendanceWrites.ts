import type { WriteDefinitions } from '../writeDefinition';

export const attendanceWrites: WriteDefinitions = {};
