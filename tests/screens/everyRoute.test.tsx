/** Jest runs this file twice: with React Native's iOS modules, and with its Android modules. */
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ROUTE_TABLE } from '@/navigation/routeTable';
import type { RouteName } from '@/navigation/types';
import type { EntityName } from '@/types/api';

import { renderPhone } from '../support/renderApp';
import { createStoredPhone } from '../support/storedPhone';
import type { TestPhone } from '../support/TestPhone';

/** The entity that a route's `id` parameter names. */
const ENTITIES_BY_ROUTE: Partial<Record<RouteName, EntityName>> = {
  assetDetail: 'assets',
  competencyDetail: 'competency-evaluations',
  documentDetail: 'documents',
  documentReader: 'documents',
  documentSignatures: 'documents',
  hazardDetail: 'hazard-assessments',
  hazardReview: 'hazard-assessments',
  hazardRevision: 'hazard-assessments',
  hazardSignOff: 'hazard-assessments',
  inspectionDetail: 'inspections',
  inventoryItemDetail: 'inventory-items',
  inventoryMovementDetail: 'inventory-movements',
  leaseDetail: 'leases',
  leaseEnd: 'leases',
  musterHeadcount: 'musters',
  personAttendance: 'people',
  personDetail: 'people',
  progressReport: 'progress-reports',
  progressReportDetail: 'progress-reports',
  requisition: 'requisitions',
  requisitionDetail: 'requisitions',
  requisitionRejection: 'requisitions',
  scaffoldDetail: 'scaffolds',
  scaffoldRegistration: 'scaffolds',
  siteMap: 'scaffolds',
  tagDetail: 'tags',
  timesheet: 'timesheets',
  timesheetDetail: 'timesheets',
  workPack: 'work-packs',
  workPackDetail: 'work-packs',
};

async function openLink(phone: TestPhone, path: string) {
  phone.device.links.initialUrl = `putlog://${path}`;
  await renderPhone(phone);
}

function expectFinishedScreen() {
  expect(screen.getByRole('button', { name: 'Voice assistant' })).toBeOnTheScreen();
  expect(screen.queryByText(/Something went wrong|Not available for your account/)).toBeNull();
}

describe(`on ${Platform.OS}`, () => {
  test.each(Object.keys(ROUTE_TABLE))('%s renders with no parameters', async (name) => {
    await openLink(await createStoredPhone(), name);

    expectFinishedScreen();
  });

  test.each(Object.entries(ENTITIES_BY_ROUTE))('%s renders one of %s', async (name, entity) => {
    const phone = await createStoredPhone();
    await phone.restartApp();
    const [id] = phone.runtime.records.getRecords(entity).keys();
    phone.stopApp();

    await openLink(phone, `${name}/${id}`);

    expectFinishedScreen();
    expect(screen.queryByText('Not on this phone yet')).toBeNull();
  });
});
