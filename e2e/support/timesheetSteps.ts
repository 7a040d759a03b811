import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { PYTHON_PATH } from '../../dev/python';
import type { Phone } from './Phone';

const READ_WORKBOOK_SCRIPT = `
import json, sys, openpyxl
workbook = openpyxl.load_workbook(sys.argv[1])
print(json.dumps({sheet.title: list(sheet.values) for sheet in workbook}, default=str))
`;

/** Waits for the phone's `index`th share, and writes its file into the test's output directory. */
export async function saveSharedFile(
  phone: Phone,
  index = 0,
): Promise<{ path: string; fileName: string; channel: string }> {
  const countShares = () => phone.page.evaluate(() => window.putlog.device.sharing.shares.length);
  await expect.poll(countShares).toBeGreaterThan(index);
  const { bytes, fileName, channel } = await phone.page.evaluate((shareIndex) => {
    const share = window.putlog.device.sharing.shares[shareIndex];
    return { ...share, bytes: Array.from(share.bytes) };
  }, index);
  const path = test.info().outputPath(fileName);
  writeFileSync(path, Uint8Array.from(bytes));
  return { path, fileName, channel };
}

/** Returns each sheet's rows as openpyxl reads them, with dates as text. */
export function readWorkbook(path: string): Record<string, (string | number | null)[][]> {
  return JSON.parse(execFileSync(PYTHON_PATH, ['-c', READ_WORKBOOK_SCRIPT, path]).toString());
}

/** Opens a new timesheet for tomorrow, which no demo timesheet has, with one person on it. */
export async function fillTimesheet(phone: Phone, personName: string): Promise<void> {
  await phone.openLink('timesheet');
  await phone.pressButton(/^Date:/);
  await phone.pressButton('Tomorrow');
  await phone.pickOption('Company', 'Northline Access');
  await phone.pressButton('Add people');
  await phone.page.getByRole('dialog').getByRole('textbox').fill(personName);
  await phone.page.getByRole('checkbox', { name: personName }).first().click();
  await phone.pressButton(/^Done/);
}
