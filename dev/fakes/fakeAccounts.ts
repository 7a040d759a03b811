import type { Permission, Project, User } from '@/types/api';

import openApi from '../../server/openapi.json';

export const ALL_PERMISSIONS = openApi.components.schemas.Permission.enum as Permission[];
export const FAKE_PASSWORD = 'fake-password';

/** A square of about 1 km, centred on latitude -27.4 and longitude 153.15. */
export const FAKE_PROJECT: Project = {
  id: 'project-1',
  revision: 1,
  name: 'Test Refinery',
  timeZone: 'Australia/Brisbane',
  boundary: {
    type: 'Polygon',
    coordinates: [
      [
        [153.145, -27.405],
        [153.155, -27.405],
        [153.155, -27.395],
        [153.145, -27.395],
        [153.145, -27.405],
      ],
    ],
  },
  autoSignOut: false,
  inspectionIntervalDays: 7,
  companyIds: [],
  shiftDefined: false,
  checklistTemplateIds: [],
};

/** The user's id is also their username. */
export function createFakeUser(id: string, name: string, permissions = ALL_PERMISSIONS): User {
  const roleIds = ['supervisor'];
  return {
    id,
    name,
    employeeNumber: id,
    mustChangePassword: false,
    roleIds,
    permissions,
    projectIds: [FAKE_PROJECT.id],
    memberships: [{ projectId: FAKE_PROJECT.id, roleIds, permissions }],
  };
}

export const FAKE_USER = createFakeUser('user-1', 'Priya Nair');
